import type { Phrase } from '@church-directory/core';

/** The title of the notice that carries an admin's reason. */
export const deletionDeclined: Phrase = {
  en: 'Your request to delete your data was declined',
  es: 'Se rechazó tu solicitud de eliminar tus datos',
};
