import { groupBy } from '@church-directory/core';
import type { Directory, StoredFamily } from '../directory';
import { familyKey } from './identity';
import type { Match } from './matcher';

/** A family of the directory, or one that the import would add, under a passing id. */
export type PlannedFamily = StoredFamily & { isNew?: true };

function commonest(values: (string | undefined)[]): string | undefined {
  if (values.every((value) => value === values[0])) return values[0];
  const runs = [...groupBy(values, (value) => value).values()];
  return runs.sort((a, b) => b.length - a.length)[0]?.[0];
}

class Households {
  readonly placed = new Map<Match, PlannedFamily>();
  private readonly byName: Map<string, PlannedFamily[]>;
  private readonly taken = new Set<string>();
  private added = 0;

  constructor(private readonly families: Directory['families']) {
    this.byName = groupBy(families.values(), ({ name }) => familyKey(name));
  }

  /** The rows carry one of this church's own family ids. */
  placeInKnown(rows: Match[], family: StoredFamily): void {
    this.taken.add(family.id);
    for (const row of rows) {
      if (!row.entry.family || row.identity.family === familyKey(family.name))
        this.placed.set(row, family);
      else row.problems.push({ code: 'otherFamily', values: { name: family.name } });
    }
  }

  /** The rows share another program's household id, so only their people can say which family it is. */
  placeByMembers(rows: Match[]): void {
    const name = commonest(rows.map(({ entry }) => entry.family));
    const key = name && familyKey(name);
    const current = rows
      .map((row) => this.familyOf(row))
      .filter((own) => own && !this.taken.has(own.id) && (!key || familyKey(own.name) === key));
    const surnames = rows.map((row) => row.entry.details.lastName ?? row.person?.lastName);
    const family =
      this.families.get(commonest(current.map((own) => own?.id)) ?? '') ??
      this.add(name ?? commonest(surnames) ?? '');
    this.taken.add(family.id);
    for (const row of rows) this.placed.set(row, family);
  }

  /** The rows share a household name. Whoever is in a family of that name stays in it. */
  placeByName(rows: Match[], key: string): void {
    const name = commonest(rows.map(({ entry }) => entry.family)) ?? '';
    const ownFamily = (row: Match) => {
      const family = this.familyOf(row);
      return family && familyKey(family.name) === key ? family : undefined;
    };
    const housemates = [...new Set(rows.flatMap((row) => ownFamily(row) ?? []))];
    const fitting = housemates.length > 0 ? housemates : (this.byName.get(key) ?? [this.add(name)]);
    for (const row of rows) {
      const family = ownFamily(row) ?? (fitting.length === 1 ? fitting[0] : undefined);
      if (family) this.placed.set(row, family);
      else row.problems.push({ code: 'namesakeFamilies', values: { name } });
    }
  }

  private familyOf({ person }: Match): StoredFamily | undefined {
    return this.families.get(person?.familyId ?? '');
  }

  private add(name: string): PlannedFamily {
    const family: PlannedFamily = { id: `new ${this.added++}`, name, isNew: true };
    const key = familyKey(name);
    const namesakes = this.byName.get(key);
    if (namesakes) namesakes.push(family);
    else this.byName.set(key, [family]);
    return family;
  }
}

/** By household id, else by household name, and never by surname alone. Adds to the rows' problems. */
export function placeInFamilies(
  matches: Match[],
  { families }: Directory,
): Map<Match, PlannedFamily> {
  const households = new Households(families);
  const sound = matches.filter(({ problems }) => problems.length === 0);

  const foreign: Match[][] = [];
  for (const [id, rows] of groupBy(sound, ({ entry }) => entry.familyId)) {
    const family = families.get(id);
    if (family) households.placeInKnown(rows, family);
    else foreign.push(rows);
  }
  // When a family has split in two, the larger part keeps it.
  const known = (rows: Match[]) => rows.filter(({ person }) => person).length;
  for (const rows of foreign.sort((a, b) => known(b) - known(a))) households.placeByMembers(rows);

  const withoutId = sound.filter(({ entry }) => !entry.familyId);
  for (const [key, rows] of groupBy(withoutId, ({ identity }) => identity.family))
    households.placeByName(rows, key);
  return households.placed;
}
