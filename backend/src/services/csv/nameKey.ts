import { foldName } from '@church-directory/core';

/** Equal for names that differ only in case, accents, spaces or punctuation. */
export function nameKey(name: string): string {
  return foldName(name) || name;
}
