export const en = {
  serverIntro: "Type the address of your church's directory. The church office can tell you.",
  serverAddress: 'Directory address',
  continue: 'Continue',
  changeServer: 'Change directory address',
  emailIntro: 'Sign in to the member directory. We will e-mail you a code. You need no password.',
  sendCode: 'Send code',
  codeIntro: 'We sent a code to {{email}}. Look in your spam folder too.',
  useNewest:
    'Several codes were already sent to {{email}}, so we sent no more. The one in the newest e-mail works again for 15 minutes.',
  rationed:
    'This directory can send little more e-mail today. If {{email}} belongs to a member or was invited, use the newest code sent there. Otherwise, please try again tomorrow.',
  code: 'Code',
  submit: 'Sign in',
  sendAgain: 'Send a new code',
  sentAgain: 'A new code is on its way.',
  changeEmail: 'Use another e-mail',
  social: 'Sign in with {{provider}}',
  socialUnfinished: 'That sign-in was not finished. Try again, or use an e-mail code.',
  mailNotSetUp:
    "E-mail is not set up on this server. Codes are written to the server's outbox folder; ask whoever runs it.",
  noChurch:
    'No church is set up yet. Open the set-up link that the server printed when it started.',
  setupDone: 'This link has been used: the church is already set up.',
  setupIntro: 'You will be its first admin.',
  churchName: 'Church name',
  setupEmailHint: 'You will sign in with this address.',
  createChurch: 'Create church',
  toSignIn: 'Go to sign in',
  firstSync: 'Getting your directory…',
};

export const es: typeof en = {
  serverIntro: 'Escribe la dirección del directorio de tu iglesia. En la oficina te la pueden dar.',
  serverAddress: 'Dirección del directorio',
  continue: 'Continuar',
  changeServer: 'Cambiar la dirección del directorio',
  emailIntro:
    'Entra al directorio de miembros. Te enviaremos un código por correo. No necesitas contraseña.',
  sendCode: 'Enviar código',
  codeIntro: 'Enviamos un código a {{email}}. Revisa también el correo no deseado.',
  useNewest:
    'Ya se enviaron varios códigos a {{email}}, así que no enviamos más. El del correo más reciente vuelve a servir durante 15 minutos.',
  rationed:
    'Hoy este directorio ya casi no puede enviar correos. Si {{email}} es de un miembro o recibió una invitación, usa el código más reciente que llegue allí. Si no, inténtalo mañana.',
  code: 'Código',
  submit: 'Iniciar sesión',
  sendAgain: 'Enviar un código nuevo',
  sentAgain: 'Ya va un código nuevo.',
  changeEmail: 'Usar otro correo',
  social: 'Iniciar sesión con {{provider}}',
  socialUnfinished:
    'No se completó ese inicio de sesión. Inténtalo de nuevo o usa un código por correo.',
  mailNotSetUp:
    'Este servidor no tiene el correo configurado. Los códigos se guardan en su carpeta outbox; pregunta a quien lo administra.',
  noChurch: 'Aún no hay ninguna iglesia. Abre el enlace que mostró el servidor al arrancar.',
  setupDone: 'Este enlace ya se usó: la iglesia ya está creada.',
  setupIntro: 'Serás quien la administre.',
  churchName: 'Nombre de la iglesia',
  setupEmailHint: 'Iniciarás sesión con este correo.',
  createChurch: 'Crear iglesia',
  toSignIn: 'Ir a iniciar sesión',
  firstSync: 'Descargando tu directorio…',
};
