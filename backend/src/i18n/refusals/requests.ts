import type { RefusalWording } from './wording';

export const requestsRefusals = {
  not_a_photo: {
    status: 400,
    en: 'That file is not a photo we can read. Please choose a JPEG or PNG.',
    es: 'Ese archivo no es una foto que podamos leer. Elige un JPEG o un PNG.',
  },
  photo_too_large: {
    status: 413,
    en: 'That photo is larger than {{megabytes}} MB. Please choose a smaller one.',
    es: 'Esa foto pesa más de {{megabytes}} MB. Elige una más pequeña.',
  },
  photo_too_many_pixels: {
    status: 400,
    en: 'That photo has more than {{megapixels}} megapixels. Please choose a smaller one.',
    es: 'Esa foto tiene más de {{megapixels}} megapíxeles. Elige una más pequeña.',
  },
  photos_busy: {
    status: 503,
    en: 'The server is busy with other photos. Please try again in a moment.',
    es: 'El servidor está ocupado con otras fotos. Inténtalo de nuevo en un momento.',
  },
  nothing_to_change: {
    status: 400,
    en: 'Your profile already says this. Change at least one thing.',
    es: 'Tu perfil ya tiene estos datos. Cambia al menos uno.',
  },
  no_own_record: {
    status: 409,
    en: 'Your account is not linked to a person in the directory. Please ask an admin.',
    es: 'Tu cuenta no está vinculada a una persona del directorio. Habla con un administrador.',
  },
  no_family_for_photo: {
    status: 409,
    en: 'A family photo needs a family, and this person is not in one.',
    es: 'Una foto familiar necesita una familia, y esta persona no está en ninguna.',
  },
  request_pending: {
    status: 409,
    en: 'You already have a request waiting. You can send another once an admin has answered it.',
    es: 'Ya tienes una solicitud pendiente. Podrás enviar otra cuando un administrador la responda.',
  },
  request_answered: {
    status: 409,
    en: 'An admin has already answered this request, so it cannot be withdrawn.',
    es: 'Un administrador ya respondió esta solicitud, así que no se puede retirar.',
  },
  only_admin_deletion: {
    status: 409,
    en: 'You are the only admin. Make someone else an admin first, and then ask again.',
    es: 'Eres el único administrador. Nombra primero a otro y vuelve a pedirlo.',
  },
  not_your_privacy: {
    status: 403,
    en: 'Only this person or an admin can choose this, or a parent while their child has no account.',
    es: 'Solo puede elegirlo esta persona, un administrador o sus padres mientras no tenga cuenta.',
  },
  stale: {
    status: 409,
    en: 'This request is stale: the profile has changed since. Nothing was applied. Please check it again.',
    es: 'Esta solicitud está desactualizada: el perfil cambió después. No se aplicó nada. Revísala de nuevo.',
  },
  already_decided: {
    status: 409,
    en: 'This has already been decided, perhaps by another admin. Nothing was changed.',
    es: 'Esto ya se decidió; quizá lo hizo otro administrador. No se cambió nada.',
  },
} satisfies RefusalWording;
