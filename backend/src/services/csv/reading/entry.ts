import type {
  DateField,
  HideableField,
  Person,
  PersonField,
  RelationKind,
} from '@church-directory/core';
import type { RowProblem } from '../../../i18n/rowProblems';
import type { GroupEntry } from '../groupCell';
import type { Role } from './marks';

export type Details = Partial<Record<PersonField, string>>;

/** What the file says of one person, in the directory's own terms. Blank and faulty cells are absent. */
export interface Entry {
  line: number;
  key: string;
  details: Details;
  /** Dates whose century is a guess. */
  shortYears?: DateField[];
  id?: string;
  /** Of the person, when our export was made. */
  version?: number;

  familyId?: string;
  family?: string;
  /** The key of the first entry of its household, as far as ids, family names and rows tell. */
  home: string;
  /** The address has a town but no street, so sharing it means nothing. */
  hasNoStreet?: true;
  role?: Role;
  /** Others of the file, and what each is to this person. */
  relatives?: { key: string; kind: RelationKind }[];
  /** Named in a spouse or children column, so they may have a row of their own as well. */
  isMentioned?: true;

  groups?: GroupEntry[];
  status?: Person['status'];
  isDeceased?: true;
  unlisted?: true;
  privateFields?: HideableField[];

  problems?: RowProblem[];
  notes?: RowProblem[];
}

export interface EntryList {
  entries: Entry[];
  /** In our own export, rows with different ids are different people, however alike. */
  isOwnExport: boolean;
  /** What an export has a column for, so that a blank there is a value taken out. */
  exported: string[];
}

export function streetAddressOf({ details, hasNoStreet }: Entry): string | undefined {
  return hasNoStreet ? undefined : details.address;
}
