import type { Phrase } from '@church-directory/core';

/** Besides its own values, each may use `church`, the app's `url`, and the reader's `email`. */
export const queuedMail = {
  announcement: {
    subject: { en: '{{church}}: {{title}}', es: '{{church}}: {{title}}' },
    text: {
      en: '{{body}}\n\n-- \nAnnounced by {{church}} on {{date}}.\nYou can turn these e-mails off in Settings: {{url}}/settings\n',
      es: '{{body}}\n\n-- \nAnunciado por {{church}} el {{date}}.\nPuedes desactivar estos correos en Ajustes: {{url}}/settings\n',
    },
  },
  invitation: {
    subject: {
      en: '{{church}} invites you to its directory',
      es: '{{church}} te invita a su directorio',
    },
    text: {
      en: '{{church}} invites you to its private member directory. Open it here:\n\n{{url}}\n\nSign in with {{email}}.\nWe will e-mail you a code. You need no password.\n',
      es: '{{church}} te invita a su directorio privado de miembros. Ábrelo aquí:\n\n{{url}}\n\nInicia sesión con {{email}}.\nTe enviaremos un código por correo. No necesitas contraseña.\n',
    },
  },
  approved: {
    subject: {
      en: '{{church}}: welcome to the directory',
      es: '{{church}}: te damos la bienvenida al directorio',
    },
    text: {
      en: '{{church}} has approved your request to join. Open the directory here:\n\n{{url}}\n',
      es: '{{church}} aprobó tu solicitud de ingreso. Abre el directorio aquí:\n\n{{url}}\n',
    },
  },
  rejected: {
    subject: {
      en: '{{church}}: your request was not approved',
      es: '{{church}}: tu solicitud no fue aprobada',
    },
    text: {
      en: '{{church}} did not approve your request to join, and gave this reason:\n\n{{reason}}\n\nYou can apply again here: {{url}}\n',
      es: '{{church}} no aprobó tu solicitud de ingreso, y dio este motivo:\n\n{{reason}}\n\nPuedes volver a solicitarlo aquí: {{url}}\n',
    },
  },
  requests: {
    subject: {
      en: '{{church}}: requests are waiting',
      es: '{{church}}: hay solicitudes en espera',
    },
    text: {
      en: 'Requests waiting at {{church}}: {{count}}\n\n{{url}}/manage/inbox\n\n-- \nAdmins get this once a day at most.\nYou can turn it off in Settings: {{url}}/settings\n',
      es: 'Solicitudes en espera en {{church}}: {{count}}\n\n{{url}}/manage/inbox\n\n-- \nLos administradores lo reciben como mucho una vez al día.\nPuedes desactivarlo en Ajustes: {{url}}/settings\n',
    },
  },
  move: {
    subject: {
      en: '{{church}}: confirm your new address',
      es: '{{church}}: confirma tu nuevo correo',
    },
    text: {
      en: '{{church}} is moving your directory account to this address.\nTo finish, sign in with {{email}} within a week:\n\n{{url}}\n\nIf you did not ask for this, please tell the church office.\n',
      es: '{{church}} está pasando tu cuenta del directorio a este correo.\nPara terminar, inicia sesión con {{email}} antes de una semana:\n\n{{url}}\n\nSi no lo pediste, avisa en la oficina de la iglesia.\n',
    },
  },
} satisfies Record<string, Record<'subject' | 'text', Phrase>>;
