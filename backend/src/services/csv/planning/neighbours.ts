import { groupBy, withoutSuffix } from '@church-directory/core';
import { surnameKey } from '../nameKey';
import type { Families, PlannedFamily } from './families';
import type { Match } from './match';
import type { Roster } from './roster';

/** People at one address who belong together whatever else is found: a row's, or a family's. */
interface Party {
  lastName: string;
  size: number;
  rows: Match[];
  family?: PlannedFamily;
}

/** More parties than this share a building or a village, where only the very same name binds. */
const HOUSE_LIMIT = 12;

const lastNameOf = ({ entry, person }: Match) => entry.details.lastName ?? person?.lastName ?? '';

/** García López and García Pérez share a name, and so do Tarrow and Tarrow-Quill. */
function namesIn(lastName: string, isHouse: boolean): string[] {
  const words = isHouse ? withoutSuffix(lastName).split(/[ -]/) : [];
  const isParticle = (word: string) => word.length < 4 && words.length > 1;
  return [lastName, ...words.filter((word) => !isParticle(word))].map(surnameKey);
}

/** Those who share a last name are a household, which one other last name at the address joins. */
function householdsAmong(parties: Party[]): Party[][] {
  const isHouse = parties.length <= HOUSE_LIMIT;
  const clanOf = new Map<string, Party[]>();
  for (const party of parties) {
    const names = namesIn(party.lastName, isHouse);
    const [clan = [], ...others] = new Set(
      names.flatMap((name) => (clanOf.has(name) ? [clanOf.get(name)!] : [])),
    );
    clan.push(...others.flat(), party);
    for (const name of names) clanOf.set(name, clan);
    if (others.length > 0)
      for (const [name, each] of clanOf) if (others.includes(each)) clanOf.set(name, clan);
  }
  const clans = [...new Set(clanOf.values())];
  const isShared = (clan: Party[]) => clan.length > 1 || clan[0]!.size > 1;
  return clans.length === 2 && isHouse && clans.some(isShared) ? [clans.flat()] : clans;
}

/** Those who already have a family, by where they live: in the file's word, else in the directory's. */
function residentsByPlace(
  placed: Map<Match, PlannedFamily>,
  loose: Set<Match>,
  families: Families,
  roster: Roster,
) {
  const written = [...placed].map(([row, family]) => ({
    place: row.identity.place,
    lastName: lastNameOf(row),
    family,
  }));
  const stored = roster.all.flatMap(({ person, identity, match }) => {
    const family = families.get(person.familyId);
    const isInFile = match && (placed.has(match) || loose.has(match));
    return family && !isInFile && person.status === 'active'
      ? { place: identity.place, lastName: person.lastName, family }
      : [];
  });
  return groupBy([...written, ...stored], ({ place }) => place);
}

/** Places the rows that name no family, by their address and last names. Nobody leaves a family by this. */
export function placeNeighbours(
  blocks: Match[][],
  placed: Map<Match, PlannedFamily>,
  families: Families,
  roster: Roster,
): void {
  if (blocks.length === 0) return;
  const residents = residentsByPlace(placed, new Set(blocks.flat()), families, roster);
  const parties = blocks.map((rows): Party => ({
    rows,
    lastName: lastNameOf(rows[0]!),
    size: rows.length,
    family: families.holding(rows),
  }));
  const placeOf = ({ rows }: Party) => rows[0]!.identity.place;
  const households = parties.filter((party) => !placeOf(party)).map((party) => [party]);
  for (const [place, here] of groupBy(parties, placeOf)) {
    const others = (residents.get(place) ?? []).map((resident) => ({
      ...resident,
      size: 1,
      rows: [],
    }));
    const isVillage =
      here.length > HOUSE_LIMIT && !/\d/.test(here[0]!.rows[0]!.entry.details.address ?? '');
    households.push(
      ...(isVillage ? here.map((party) => [party]) : householdsAmong([...here, ...others])),
    );
  }

  for (const household of households) {
    const rows = household.flatMap((party) => party.rows);
    const existing = household.find(({ family }) => family)?.family;
    const shared = existing ?? (rows.length > 1 ? families.add(rows) : undefined);
    for (const party of household) {
      const kin = household.find((other) => other.family && other.lastName === party.lastName);
      for (const row of party.rows) {
        const family = families.get(row.person?.familyId) ?? party.family ?? kin?.family ?? shared;
        if (family) placed.set(row, family);
      }
    }
  }
}
