import type { Named } from '@church-directory/core';
import type { Queries } from '../../database/queries';
import { nameMark } from './nameKey';

/** The office's own list may still hold the person, and must not bring them back unasked. */
export async function markErasedName(
  tx: Queries,
  person: Named & { churchId: string },
): Promise<void> {
  const data = { churchId: person.churchId, mark: nameMark(person) };
  await tx.erasedName.createMany({ data, skipDuplicates: true });
}
