import type { ImportDoubt } from '@church-directory/core';
import type { RowProblem } from '../../../i18n/rowProblems';
import type { StoredPerson } from '../directory';
import type { LayoutMemory } from '../layouts';
import type { Entry, EntryList } from '../reading/entry';
import type { Identity } from './identity';

/** A file's people, and what the last import with its headers found out. */
export type ImportSource = EntryList & Pick<LayoutMemory, 'households' | 'skippedNames'>;

/** Whom an entry is about. */
export interface Match {
  entry: Entry;
  /** Its `place` is the household's where the entry has no address of its own. */
  identity: Identity;
  problems: RowProblem[];
  notes: RowProblem[];
  /** Also set for a faulty row, whose person is still in the file. */
  person?: StoredPerson;
  /** It waits for a choice, and may be about this person. */
  doubt?: { kind: ImportDoubt; person?: StoredPerson };
  isLeftOut?: boolean;
  /** The last file had two rows of this name, of which a faulty one was skipped. */
  hadNamesake?: boolean;
}

export function isSound({ problems }: Match): boolean {
  return problems.length === 0;
}

/** Whether a commit would add or update this person. */
export function goesIn(match: Match): boolean {
  return isSound(match) && !match.doubt && !match.isLeftOut;
}
