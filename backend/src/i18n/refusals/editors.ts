import type { RefusalWording } from './wording';

export const editorsRefusals = {
  edited_meanwhile: {
    status: 409,
    en: 'Someone else changed this while you were editing. Your changes were not saved.',
    es: 'Otra persona cambió estos datos mientras editabas. Tus cambios no se guardaron.',
  },
  related_to_self: {
    status: 400,
    en: 'A person cannot be their own relative.',
    es: 'Una persona no puede ser su propio pariente.',
  },
  already_erased: {
    status: 409,
    en: 'This data has already been erased.',
    es: 'Estos datos ya se borraron.',
  },
} satisfies RefusalWording;
