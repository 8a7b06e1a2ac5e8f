import type { RefusalWording } from './wording';

export const joiningRefusals = {
  unknown_join_code: {
    status: 400,
    en: 'No church has that join code. Check it, or ask your church for the current one.',
    es: 'Ninguna iglesia tiene ese código. Revísalo o pide el código vigente a tu iglesia.',
  },
  too_many_join_codes: {
    status: 429,
    en: 'Too many wrong join codes. Please try again in an hour.',
    es: 'Demasiados códigos incorrectos. Inténtalo de nuevo en una hora.',
  },
  already_joined: {
    status: 409,
    en: 'You already belong to a church.',
    es: 'Ya perteneces a una iglesia.',
  },
  application_pending: {
    status: 409,
    en: 'You have already applied. Please wait for the answer.',
    es: 'Ya enviaste una solicitud. Espera la respuesta.',
  },
  link_taken: {
    status: 409,
    en: 'That person already has an account. Choose someone else, or unlink them under Users and roles.',
    es: 'Esa persona ya tiene una cuenta. Elige a otra o desvincúlala en Usuarios y roles.',
  },
  link_archived: {
    status: 409,
    en: 'That person is archived. Restore them first, or choose someone else.',
    es: 'Esa persona está archivada. Restáurala primero o elige a otra.',
  },
} satisfies RefusalWording;
