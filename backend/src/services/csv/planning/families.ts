import { groupBy, withoutSuffix } from '@church-directory/core';
import { formerValues, type StoredFamily } from '../directory';
import { familyKey } from '../nameKey';
import type { Match } from './match';
import type { Roster } from './roster';

/** A family of the directory, or one that the import would add, under a passing id. */
export type PlannedFamily = StoredFamily & { isNew?: true };

/** An address that more people have says nothing of which family a row belongs to. */
const RESIDENT_LIMIT = 50;

/** Of equally common values, the first. */
export function commonest(values: (string | null | undefined)[]): string | undefined {
  if (values.every((value) => value === values[0])) return values[0] || undefined;
  const runs = [...groupBy(values, (value) => value)];
  return runs.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

/** The directory's families and those that the import would add. */
export class Families {
  private readonly byName = new Map<string, Set<StoredFamily>>();
  private added = 0;

  constructor(private readonly roster: Roster) {
    const { families, formers } = roster.directory;
    const register = (name: string, family: StoredFamily) => {
      const key = familyKey(name);
      this.byName.set(key, (this.byName.get(key) ?? new Set()).add(family));
    };
    for (const family of families.values()) register(family.name, family);
    for (const personId of formers.keys()) {
      const family = this.get(roster.byId.get(personId)?.person.familyId);
      if (family)
        for (const name of formerValues(roster.directory, personId, 'family'))
          register(name, family);
    }
  }

  get(id: string | null | undefined): StoredFamily | undefined {
    return this.roster.directory.families.get(id ?? '');
  }

  /** Those that are called so, or were until the app renamed them. */
  named(key: string): ReadonlySet<StoredFamily> {
    return this.byName.get(key) ?? new Set();
  }

  hasAddress({ id }: StoredFamily): boolean {
    return this.roster.membersOf(id).some(({ identity }) => identity.place);
  }

  sharesSurname({ id }: StoredFamily, rows: Match[]): boolean {
    const surnames = new Set(rows.map(({ identity }) => identity.surname));
    return this.roster.membersOf(id).some(({ identity }) => surnames.has(identity.surname));
  }

  /** The families of those who live there, or did until the app moved them. */
  at(place: string): StoredFamily[] {
    const residents = this.roster.with('place', place);
    if (residents.length > RESIDENT_LIMIT) return [];
    return [...new Set(residents.flatMap(({ person }) => this.get(person.familyId) ?? []))];
  }

  /** The people whose family the list decided. Where the app moved someone, the list is out of date. */
  settled(rows: Match[]): Match[] {
    return rows.filter(
      ({ person }) =>
        person?.familyId &&
        formerValues(this.roster.directory, person.id, 'familyId').every((id) => !id),
    );
  }

  /** The family that most of these people are in now. */
  holding(rows: Match[]): StoredFamily | undefined {
    if (!rows.some(({ person }) => person)) return undefined;
    const settled = this.settled(rows);
    const voters = settled.length > 0 ? settled : rows;
    const isNamed = ({ person, identity }: Match) => {
      const own = this.get(person?.familyId);
      return Number(own !== undefined && this.named(identity.family).has(own));
    };
    return this.get(
      commonest(
        [...voters].sort((a, b) => isNamed(b) - isNamed(a)).map(({ person }) => person?.familyId),
      ),
    );
  }

  /** Called what its rows call it, or else by its commonest last name. */
  add(rows: Match[]): PlannedFamily {
    const surnames = rows.map(({ entry, person }) =>
      withoutSuffix(entry.details.lastName ?? person?.lastName ?? ''),
    );
    const name = commonest(rows.map(({ entry }) => entry.family)) ?? commonest(surnames) ?? '';
    return { id: `new ${this.added++}`, name, isNew: true };
  }
}
