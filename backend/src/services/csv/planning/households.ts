import { groupBy } from '@church-directory/core';
import type { StoredFamily } from '../directory';
import { familyKey } from '../nameKey';
import type { EntryList } from '../reading/entry';
import { commonest, Families, type PlannedFamily } from './families';
import { isSound, type Match } from './match';
import { placeNeighbours } from './neighbours';
import type { Roster } from './roster';

/** Rows that share a household id, or a family name and an address. */
interface Household {
  rows: Match[];
  id?: string;
  /** Of its family name, or empty. */
  key: string;
  place?: string;
}

/** A number from 1 up may be the first household of another list as well. */
const SHORTEST_UNIQUE_ID = 4;

class Placement {
  readonly placed = new Map<Match, PlannedFamily>();
  private readonly takenBy = new Map<StoredFamily, Household>();

  constructor(
    private readonly families: Families,
    private readonly isOwnExport: boolean,
  ) {}

  /** The rows carry one of this church's own family ids. */
  placeInOwn(household: Household, family: StoredFamily): void {
    this.takenBy.set(family, household);
    for (const row of household.rows) {
      if (!row.entry.family || this.families.named(row.identity.family).has(family))
        this.placed.set(row, family);
      else if (isSound(row))
        row.problems.push({ code: 'otherFamily', values: { name: family.name } });
    }
  }

  /** The family that these people are already in, unless the file tells them apart from the rest of it. */
  placeWithMembers(household: Household): boolean {
    const { rows, id, key } = household;
    const family = this.families.holding(rows);
    if (!family) return false;
    const rival = this.takenBy.get(family);
    const isApart =
      rival && (id ? true : rival.key !== key && !this.families.named(key).has(family));
    const isRenamedInExport = this.isOwnExport && !id && !this.families.named(key).has(family);
    if ((isApart && this.families.settled(rows).length > 0) || isRenamedInExport) return false;
    this.place(household, family);
    return true;
  }

  /** For newcomers, such as the one row of a household that had to be mended. */
  placeNewcomers(
    household: Household,
    remembered: StoredFamily | undefined,
    numbered: Set<string>,
  ): void {
    const [family, another] = household.id
      ? this.byId(household, remembered, numbered)
      : this.byName(household);
    if (!another) return this.place(household, family ?? this.families.add(household.rows));
    for (const row of household.rows.filter(isSound))
      row.problems.push({ code: 'namesakeFamilies', values: { name: another.name } });
  }

  private byId(
    household: Household,
    remembered: StoredFamily | undefined,
    numbered: Set<string>,
  ): StoredFamily[] {
    const { rows, id = '', key, place } = household;
    const isFree = (family: StoredFamily) => !this.takenBy.has(family);
    if (remembered && isFree(remembered)) {
      const fits =
        place && this.families.hasAddress(remembered)
          ? this.families.at(place).includes(remembered)
          : id.length >= SHORTEST_UNIQUE_ID ||
            this.families.named(key).has(remembered) ||
            this.families.sharesSurname(remembered, rows) ||
            rows.every(({ entry }) => entry.role === 'child' || entry.role === 'spouse');
      if (fits) return [remembered];
    }
    const here = this.isOwnExport ? [] : this.atAddress(household);
    const free = here.filter((family) => isFree(family) && !numbered.has(family.id));
    return free.length === 1 ? free : [];
  }

  private byName(household: Household): StoredFamily[] {
    const { rows, key, place } = household;
    const here = this.atAddress(household).filter(
      (family) => this.families.named(key).has(family) || !this.takenBy.has(family),
    );
    if (here.length > 0) return here;
    const named = this.families.named(key);
    // In an export, another family's name beside a listed person moves them there.
    if (!place || (this.isOwnExport && rows.some(({ person }) => person))) {
      const [one, two] = named;
      return [one ?? [], two ?? []].flat();
    }
    const [only, another] = named;
    return only && !another && !this.takenBy.has(only) && !this.families.hasAddress(only)
      ? [only]
      : [];
  }

  /** The families there with this household's name, or else with one of its last names. */
  private atAddress({ rows, key, place }: Household): StoredFamily[] {
    const here = place ? this.families.at(place) : [];
    const named = here.filter((family) => this.families.named(key).has(family));
    return named.length > 0
      ? named
      : here.filter((family) => this.families.sharesSurname(family, rows));
  }

  private place(household: Household, family: PlannedFamily): void {
    if (!this.takenBy.has(family)) this.takenBy.set(family, household);
    for (const row of household.rows) {
      // Whoever is in a family of this name stays in it.
      const own = household.id ? undefined : this.families.get(row.person?.familyId);
      this.placed.set(row, own && this.families.named(household.key).has(own) ? own : family);
    }
  }
}

function householdOf(rows: Match[]): Household {
  const name = commonest(rows.map(({ entry }) => entry.family));
  const place = commonest(rows.map(({ identity }) => identity.place));
  return { rows, id: rows[0]?.entry.familyId, key: name ? familyKey(name) : '', place };
}

/**
 * By household id, else by family name and address, else by address and last name. Rows that are
 * skipped count too, so that a mended one finds its family. Adds to the rows' problems.
 * `remembered` has the family that an earlier import made of each of the file's `home`s.
 */
export function placeInFamilies(
  matches: Match[],
  { isOwnExport }: EntryList,
  roster: Roster,
  remembered: { byHome: Map<string, string>; families: Set<string> },
): Map<Match, PlannedFamily> {
  const families = new Families(roster);
  const placement = new Placement(families, isOwnExport);
  const people = matches.filter(
    ({ identity, person, problems }) =>
      (person ?? identity.name) && !problems.some(({ code }) => code.startsWith('repeated')),
  );
  const all = [...groupBy(people, ({ entry }) => entry.home).values()].map(householdOf);

  const unplaced: Household[] = [];
  for (const household of all.filter(({ id, key }) => id ?? key)) {
    const own = families.get(household.id);
    if (own) placement.placeInOwn(household, own);
    else unplaced.push(household);
  }
  // When a family has split in two, the larger part keeps it.
  const sizes = new Map(
    unplaced.map((household) => [household, families.settled(household.rows).length]),
  );
  const newcomers = unplaced
    .sort((a, b) => sizes.get(b)! - sizes.get(a)!)
    .filter((household) => !placement.placeWithMembers(household));
  for (const household of newcomers) {
    const family = families.get(remembered.byHome.get(household.rows[0]!.entry.home));
    placement.placeNewcomers(household, family, remembered.families);
  }

  // An export has a column for the family, so someone listed in it without one has none.
  const loose = all.filter(
    ({ id, key, rows }) => !id && !key && !(isOwnExport && rows[0]?.entry.id),
  );
  placeNeighbours(
    loose.map(({ rows }) => rows),
    placement.placed,
    families,
    roster,
  );
  return placement.placed;
}
