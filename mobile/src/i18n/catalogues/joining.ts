export const en = {
  intro:
    'Ask to join your church’s directory. Once an admin approves, other members can look you up.',
  joinCode: 'Join code',
  joinCodeHint: '6 letters and digits, from your church.',
  checkCode: 'Check this code.',
  name: 'Full name',
  message: 'Message',
  optionalMessage: 'Message (optional)',
  apply: 'Ask to join',
  statusUnknown: 'The server cannot be reached. If you have already applied, just wait.',
  signedInAs: 'Signed in as {{email}}',
  waiting: 'Waiting for approval',
  waitingIntro: '{{church}} has your application. The directory opens here once an admin approves.',
  sentAt: 'Sent',
  checkAgain: 'Check again',
  noAnswer: 'No answer yet.',
  rejected: 'Not approved',
  rejectedIntro: 'An admin did not approve your application, and wrote:',
  applyAgain: 'Apply again',
};

export const es: typeof en = {
  intro:
    'Pide unirte al directorio de tu iglesia. Cuando un administrador lo apruebe, otros miembros podrán encontrarte.',
  joinCode: 'Código de la iglesia',
  joinCodeHint: '6 letras y números; te lo da tu iglesia.',
  checkCode: 'Revisa este código.',
  name: 'Nombre completo',
  message: 'Mensaje',
  optionalMessage: 'Mensaje (opcional)',
  apply: 'Pedir unirme',
  statusUnknown: 'No se puede conectar con el servidor. Si ya enviaste tu solicitud, solo espera.',
  signedInAs: 'Sesión iniciada como {{email}}',
  waiting: 'Pendiente de aprobación',
  waitingIntro:
    '{{church}} tiene tu solicitud. El directorio se abrirá aquí cuando un administrador la apruebe.',
  sentAt: 'Enviada',
  checkAgain: 'Volver a comprobar',
  noAnswer: 'Aún no hay respuesta.',
  rejected: 'No aprobada',
  rejectedIntro: 'Un administrador no aprobó tu solicitud y escribió:',
  applyAgain: 'Volver a solicitar',
};
