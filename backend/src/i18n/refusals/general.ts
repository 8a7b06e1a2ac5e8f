import type { RefusalWording } from './wording';

export const generalRefusals = {
  invalid: {
    status: 400,
    en: 'Please check what you entered.',
    es: 'Revisa los datos que escribiste.',
  },
  unreadable: {
    status: 400,
    en: 'The request could not be read.',
    es: 'No se pudo leer la solicitud.',
  },
  signed_out: { status: 401, en: 'Please sign in again.', es: 'Vuelve a iniciar sesión.' },
  members_only: {
    status: 403,
    en: 'This is for approved members only.',
    es: 'Esto es solo para miembros aprobados.',
  },
  admins_only: {
    status: 403,
    en: 'This is for admins only.',
    es: 'Esto es solo para administradores.',
  },
  not_found: {
    status: 404,
    en: 'That could not be found. It may have been removed.',
    es: 'No se encontró. Puede que se haya eliminado.',
  },
  too_large: {
    status: 413,
    en: 'That is too large to send.',
    es: 'Es demasiado grande para enviarlo.',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Please wait a minute.',
    es: 'Demasiados intentos. Espera un minuto.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on the server. Please try again.',
    es: 'Algo falló en el servidor. Inténtalo de nuevo.',
  },
  database_unavailable: {
    status: 503,
    en: 'The server cannot reach its database just now. Please try again in a moment.',
    es: 'El servidor no puede acceder a su base de datos ahora. Inténtalo de nuevo en un momento.',
  },
} satisfies RefusalWording;
