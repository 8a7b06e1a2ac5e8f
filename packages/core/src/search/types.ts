import type { GroupType } from '../contracts/directory';
import type { Named } from '../names';

export interface PersonRow extends Named {
  id: string;
  otherNames?: string | null;
  familyId?: string | null;
}

/** A family or a group. */
export interface NamedRow {
  id: string;
  name: string;
  /** Of a group. */
  type?: GroupType;
}

export interface MemberRow {
  groupId: string;
  personId: string;
}

export interface DirectorySource<Person, Family, Group> {
  people: readonly Person[];
  families: readonly Family[];
  groups: readonly Group[];
  groupMembers: readonly MemberRow[];
}

/** The chips. Each that is set narrows the people found. */
export interface SearchFilters {
  groupId?: string | null;
  familyId?: string | null;
}

/** Every list is in alphabetical order, and a person is in one at most. Never change them in place. */
export interface SearchResult<Person, Family, Group> {
  byName: Person[];
  byFamily: Person[];
  byGroup: Person[];
  /** Those whose own name matches every term, whatever the chips. None while there are no terms. */
  families: Family[];
  groups: Group[];
}

/** What matched the terms that a person's first and last name did not. */
export interface MatchReasons<Family, Group> {
  otherNames?: string;
  family: Family | null;
  groups: Group[];
}

/** People under the name of the family or group that found them. */
export interface Gathering<Row, Person> {
  under: Row;
  people: Person[];
}
