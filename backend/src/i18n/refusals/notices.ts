import type { RefusalWording } from './wording';

export const noticesRefusals = {
  // Not a 403, which tells the app that its role has changed.
  birthday_not_shown: {
    status: 409,
    en: 'The directory does not show this birthday, so it cannot be followed.',
    es: 'El directorio no muestra este cumpleaños, así que no se puede seguir.',
  },
} satisfies RefusalWording;
