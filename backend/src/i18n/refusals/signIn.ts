import type { RefusalWording } from './wording';

export const signInRefusals = {
  wrong_code: {
    status: 400,
    en: 'That code is wrong or has run out. Check the newest e-mail, or send a new code.',
    es: 'El código no es correcto o ya caducó. Revisa el correo más reciente o pide un código nuevo.',
  },
  long_code_needed: {
    status: 400,
    en: 'Many wrong codes were tried for this address, so it now needs a longer one. Send a new code.',
    es: 'Se probaron muchos códigos incorrectos con este correo, así que ahora necesita uno más largo. Pide un código nuevo.',
  },
  mail_unavailable: {
    status: 503,
    en: 'The e-mail could not be sent. Please try again in a few minutes.',
    es: 'No se pudo enviar el correo. Inténtalo en unos minutos.',
  },
  social_refused: {
    status: 400,
    en: 'That sign-in could not be confirmed. Try again, or use an e-mail code.',
    es: 'No se pudo confirmar ese inicio de sesión. Inténtalo de nuevo o usa un código por correo.',
  },
  email_unverified: {
    status: 400,
    en: 'That account has no verified e-mail address. Please use an e-mail code.',
    es: 'Esa cuenta no tiene un correo verificado. Usa un código por correo.',
  },
  provider_unavailable: {
    status: 503,
    en: 'The sign-in provider cannot be reached. Try again, or use an e-mail code.',
    es: 'No se puede conectar con el proveedor. Inténtalo de nuevo o usa un código por correo.',
  },
  suspended: {
    status: 403,
    en: 'This account is suspended. Please ask the church office.',
    es: 'Esta cuenta está suspendida. Consulta en la oficina de la iglesia.',
  },
  setup_link_used: {
    status: 400,
    en: 'This set-up link no longer works. If the church is set up, sign in. If not, use the link that the server printed last.',
    es: 'Este enlace ya no funciona. Si la iglesia ya está creada, inicia sesión. Si no, usa el último enlace que mostró el servidor.',
  },
  already_in_church: {
    status: 409,
    en: 'That e-mail address already belongs to a church.',
    es: 'Ese correo ya pertenece a una iglesia.',
  },
  email_in_use: {
    status: 409,
    en: 'An account of this church already has that address.',
    es: 'Una cuenta de esta iglesia ya tiene ese correo.',
  },
  invitation_gone: {
    status: 404,
    en: 'That invitation no longer stands. Please ask the church office.',
    es: 'Esa invitación ya no es válida. Consulta en la oficina de la iglesia.',
  },
  invitation_taken: {
    status: 409,
    en: '{{name}} has already joined. To take that back, suspend the account under Users.',
    es: '{{name}} ya entró. Para deshacerlo, suspende su cuenta en Usuarios.',
  },
} satisfies RefusalWording;
