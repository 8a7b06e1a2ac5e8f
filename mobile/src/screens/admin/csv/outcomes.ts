import type { ImportAction, ImportChoice, ImportRow } from '@church-directory/core';

export type Outcome = ImportAction | 'leftOut' | 'notApplied';

/** The row does something other than what it says, or says something that may be a slip. */
export function needsChecking({ notes, existing }: ImportRow): boolean {
  return notes !== undefined || existing?.heldBack !== undefined;
}

/** What a commit would do with the row. */
export function outcomeOf(row: ImportRow, choice?: ImportChoice): Outcome {
  if (row.action === 'error') return 'error';
  if (choice === 'skip') return 'leftOut';
  if (choice === 'overwrite') return 'update';
  if (row.action === 'choice' && choice) return choice === 'add' ? 'create' : 'update';
  return row.action === 'unchanged' && needsChecking(row) ? 'notApplied' : row.action;
}
