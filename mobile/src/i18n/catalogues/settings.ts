export const en = {
  notifications: 'Notifications',
  preference: {
    birthdayAlerts: 'Birthday alerts',
    announcementAlerts: 'Announcement alerts',
    announcementEmails: 'Announcements by e-mail',
    requestEmails: 'Waiting requests by e-mail',
  },
  detail: {
    birthdayAlerts: 'At 8 in the morning, for the people you follow',
    announcementAlerts: 'They can come late while the app is closed',
    announcementEmails: 'Sent to {{email}}',
    requestEmails: 'Once a day at most, while the Inbox is not empty',
  },
  needsConnection: 'Changing these needs a connection.',
  language: 'Language',
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  move: {
    action: 'Change sign-in address',
    intro:
      'Type your new address, and we will e-mail a code there. The e-mail shown in the directory stays as it is.',
    confirm: 'Use this address',
    done: 'You now sign in with {{email}}',
    differs: 'Your entry lists {{listed}}, but you sign in with {{email}}.',
    toSettings: 'Change it in Settings',
  },
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything saved on this device will be removed. You will need a connection to sign in again.',
  unsent_one: '{{count}} change has not been sent yet, and will be lost.',
  unsent_other: '{{count}} changes have not been sent yet, and will be lost.',
  yourData: 'Your data',
  requestDeletion: 'Request my data deletion',
  deletionTitle: 'Delete your data?',
  memberDeletion:
    'An admin will be asked to erase your account and your entry in the directory. Once done, it cannot be undone.',
  memberDeletionAction: 'Send request',
  applicantDeletion:
    'Your account and any request to join will be erased at once, and you will be signed out. This cannot be undone.',
  applicantDeletionAction: 'Erase now',
  deletionOpen: 'You asked on {{date}} for your data to be deleted. An admin will complete it.',
  erased: 'Your data was erased.',
};

export const es: typeof en = {
  notifications: 'Notificaciones',
  preference: {
    birthdayAlerts: 'Alertas de cumpleaños',
    announcementAlerts: 'Alertas de anuncios',
    announcementEmails: 'Anuncios por correo',
    requestEmails: 'Solicitudes en espera por correo',
  },
  detail: {
    birthdayAlerts: 'A las 8 de la mañana, de las personas que sigues',
    announcementAlerts: 'Pueden tardar si la aplicación está cerrada',
    announcementEmails: 'Se envían a {{email}}',
    requestEmails: 'Como mucho una vez al día, mientras haya solicitudes',
  },
  needsConnection: 'Para cambiar esto necesitas conexión.',
  language: 'Idioma',
  account: 'Cuenta',
  signedInAs: 'Sesión iniciada como {{email}}',
  move: {
    action: 'Cambiar el correo de acceso',
    intro:
      'Escribe tu nuevo correo y te enviaremos un código allí. El correo que muestra el directorio no cambia.',
    confirm: 'Usar este correo',
    done: 'Ahora inicias sesión con {{email}}',
    differs: 'En tu ficha figura {{listed}}, pero inicias sesión con {{email}}.',
    toSettings: 'Cambiarlo en Ajustes',
  },
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage:
    'Se borrará todo lo guardado en este dispositivo. Necesitarás conexión para volver a entrar.',
  unsent_one: 'Hay {{count}} cambio sin enviar, que se perderá.',
  unsent_other: 'Hay {{count}} cambios sin enviar, que se perderán.',
  yourData: 'Tus datos',
  requestDeletion: 'Solicitar que se borren mis datos',
  deletionTitle: '¿Borrar tus datos?',
  memberDeletion:
    'Se pedirá a un administrador que borre tu cuenta y tu ficha del directorio. Una vez hecho, no se puede deshacer.',
  memberDeletionAction: 'Enviar solicitud',
  applicantDeletion:
    'Tu cuenta y cualquier solicitud de ingreso se borrarán de inmediato, y se cerrará tu sesión. No se puede deshacer.',
  applicantDeletionAction: 'Borrar ahora',
  deletionOpen: 'El {{date}} pediste que se borren tus datos. Un administrador lo completará.',
  erased: 'Tus datos se borraron.',
};
