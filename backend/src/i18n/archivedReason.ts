import type { Phrase } from '@church-directory/core';

/** What a member reads, should they come back, on the request that archiving closed. */
export const archivedReason: Phrase = {
  en: 'Closed because the record was archived.',
  es: 'Se cerró porque la ficha fue archivada.',
};
