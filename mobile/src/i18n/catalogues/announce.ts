export const en = {
  audience: 'Send to',
  everyone: 'Everyone',
  oneGroup: 'One group',
  chooseGroup: 'Choose a group',
  title: 'Title',
  body: 'Message',
  length: '{{used}} of {{limit}} characters',
  closedApp:
    'A closed app is not woken at once: its alert can come hours later, or when it is next opened.',
  byMail: 'Members also get an e-mail, unless they turned that off.',
  noMail: 'E-mail is not set up on this server, so no e-mail goes out.',
  send: 'Send',
  askEveryone: 'Send to everyone?',
  askGroup: 'Send to {{group}}?',
  willReach_one: '{{count}} person will get it.',
  willReach_other: '{{count}} people will get it.',
  reached_one: 'Sent to {{count}} person in the app.',
  reached_other: 'Sent to {{count}} people in the app.',
  withoutAccount_one: '{{count}} person has no account, so this does not reach them.',
  withoutAccount_other: '{{count}} people have no account, so this does not reach them.',
  suspended_one: '{{count}} person is suspended, so this does not reach them.',
  suspended_other: '{{count}} people are suspended, so this does not reach them.',
  reachesNobody: 'No one in this group has an active account, so there is no one to send to.',
  mail: {
    waiting_one: '{{count}} e-mail waiting',
    waiting_other: '{{count}} e-mails waiting',
    failed_one: '{{count}} e-mail failed',
    failed_other: '{{count}} e-mails failed',
  },
  holdUp: {
    unavailable:
      'E-mail is waiting, because the mail server is not taking any. Tell whoever runs the server.',
    quota:
      'E-mail is waiting, because the mail account has reached its limit. It is tried again every hour.',
    budget:
      'E-mail is waiting, because today’s share has been sent. The rest is kept for sign-in codes. It goes on within a day.',
  },
  final: 'It cannot be taken back.',
  queued: 'It will go out within a minute.',
  failure: {
    no_recipients: 'Not sent: no one in this group has an active account.',
    group_removed: 'Not sent: the group was removed.',
  },
  status: { queued: 'Queued', sent: 'Sent', failed: 'Failed' },
  past: 'Recent announcements',
  nonePast: 'What you send will be listed here.',
};

export const es: typeof en = {
  audience: 'Enviar a',
  everyone: 'Todos',
  oneGroup: 'Un grupo',
  chooseGroup: 'Elige un grupo',
  title: 'Título',
  body: 'Mensaje',
  length: '{{used}} de {{limit}} caracteres',
  closedApp:
    'Una aplicación cerrada no avisa al instante: la alerta puede llegar horas después, o cuando se vuelva a abrir.',
  byMail: 'Los miembros también reciben un correo, salvo que lo hayan desactivado.',
  noMail: 'Este servidor no tiene configurado el correo, así que no se envía ninguno.',
  send: 'Enviar',
  askEveryone: '¿Enviar a todos?',
  askGroup: '¿Enviar a {{group}}?',
  willReach_one: 'Lo recibirá {{count}} persona.',
  willReach_other: 'Lo recibirán {{count}} personas.',
  reached_one: 'Enviado a {{count}} persona en la aplicación.',
  reached_other: 'Enviado a {{count}} personas en la aplicación.',
  withoutAccount_one: '{{count}} persona no tiene cuenta, así que no le llega.',
  withoutAccount_other: '{{count}} personas no tienen cuenta, así que no les llega.',
  suspended_one: '{{count}} persona tiene la cuenta suspendida, así que no le llega.',
  suspended_other: '{{count}} personas tienen la cuenta suspendida, así que no les llega.',
  reachesNobody: 'Nadie de este grupo tiene una cuenta activa, así que no hay a quién enviarlo.',
  mail: {
    waiting_one: '{{count}} correo en espera',
    waiting_other: '{{count}} correos en espera',
    failed_one: '{{count}} correo fallido',
    failed_other: '{{count}} correos fallidos',
  },
  holdUp: {
    unavailable:
      'Hay correos en espera porque el servidor de correo no acepta ninguno. Avisa a quien administra el servidor.',
    quota:
      'Hay correos en espera porque la cuenta de correo llegó a su límite. Se reintenta cada hora.',
    budget:
      'Hay correos en espera porque ya se envió la parte de hoy. El resto se reserva para los códigos de acceso. Seguirá en menos de un día.',
  },
  final: 'No se puede retirar.',
  queued: 'Saldrá en menos de un minuto.',
  failure: {
    no_recipients: 'No se envió: nadie de este grupo tiene una cuenta activa.',
    group_removed: 'No se envió: el grupo se eliminó.',
  },
  status: { queued: 'En cola', sent: 'Enviado', failed: 'Falló' },
  past: 'Anuncios recientes',
  nonePast: 'Aquí aparecerá lo que envíes.',
};
