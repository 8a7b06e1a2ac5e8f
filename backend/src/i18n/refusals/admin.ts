import type { RefusalWording } from './wording';

export const adminRefusals = {
  last_admin: {
    status: 409,
    en: 'The church needs at least one admin. Make someone else an admin first.',
    es: 'La iglesia necesita al menos un administrador. Nombra primero a otra persona.',
  },
  admins_see_all: {
    status: 400,
    en: 'Admins always see every field.',
    es: 'Los administradores siempre ven todos los datos.',
  },
  person_linked_elsewhere: {
    status: 409,
    en: '{{name}} is already linked to {{email}}. Unlink that account first.',
    es: '{{name}} ya tiene vinculada la cuenta {{email}}. Desvincúlala primero.',
  },
  account_person_archived: {
    status: 409,
    en: '{{name}} is archived. Restore them under People first.',
    es: 'La ficha de {{name}} está archivada. Restáurala primero en Personas.',
  },
} satisfies RefusalWording;
