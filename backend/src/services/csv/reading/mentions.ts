import { groupBy } from '@church-directory/core';
import type { AddressBook } from '../addresses';
import { nameKey } from '../nameKey';
import { streetAddressOf, type Entry } from './entry';

/** A first name that more rows have is searched for with its last name. */
const CROWD = 200;

/**
 * In a list with a row for each person, a spouse or children column names people who have their own
 * row, or whom the other parent's row names too. Each becomes one entry, which keeps the relations.
 */
export function mergeMentions(entries: Entry[], addresses: AddressBook): Entry[] {
  const mentioned = entries.filter(({ isMentioned }) => isMentioned);
  if (mentioned.length === 0) return entries;
  const firstNameOf = ({ details }: Entry) => nameKey(details.firstName ?? '');
  const lastNameOf = ({ details }: Entry) => nameKey(details.lastName ?? '');
  const placeOf = (entry: Entry) => addresses.placeOf(streetAddressOf(entry));
  const byFirstName = groupBy(entries, firstNameOf);
  const fullNameOf = (entry: Entry) => `${firstNameOf(entry)} ${lastNameOf(entry)}`;
  const byFullName = groupBy(entries, fullNameOf);
  const byLine = groupBy(entries, ({ line }) => String(line));
  const headOf = ({ line }: Entry) => byLine.get(String(line))![0]!;
  const merged = new Map<string, Entry>();

  /** Their row names this one's first person as a spouse in turn. */
  const namesBack = (other: Entry, mention: Entry) =>
    byLine
      .get(String(other.line))!
      .some((each) => each.isMentioned && firstNameOf(each) === firstNameOf(headOf(mention)));

  function sameAs(mention: Entry): Entry | undefined {
    const namesakes = [byFirstName.get(firstNameOf(mention)), byFullName.get(fullNameOf(mention))];
    const others = (namesakes.find((list) => list && list.length <= CROWD) ?? []).filter(
      (other) =>
        other.line !== mention.line &&
        (!other.isMentioned || other.line < mention.line) &&
        !merged.has(other.key),
    );
    const place = placeOf(mention);
    const hasSameName = (other: Entry) => lastNameOf(other) === lastNameOf(mention);
    const atHome = others.filter(
      (other) => other.home === mention.home || (place && place === placeOf(other)),
    );
    const isElsewhere = (other: Entry) =>
      (place && placeOf(other)) || (mention.familyId && other.familyId);
    const unplaced = others.filter(
      (other) =>
        hasSameName(other) &&
        !isElsewhere(other) &&
        (!other.isMentioned ||
          merged.get(headOf(other).relatives?.[0]?.key ?? '') === headOf(mention)),
    );
    const mutual = others.filter((other) => !other.isMentioned && namesBack(other, mention));
    return [atHome.filter(hasSameName), atHome, mutual.filter(hasSameName), unplaced].find(
      (found) => found.length === 1,
    )?.[0];
  }

  const homes = new Map<string, string>();
  const homeOf = (home: string): string => homes.get(home) ?? home;
  for (const mention of mentioned) {
    const same = sameAs(mention);
    if (!same) continue;
    merged.set(mention.key, same);
    same.relatives = [...(same.relatives ?? []), ...(mention.relatives ?? [])];
    const [one, other] = [homeOf(mention.home), homeOf(same.home)];
    const isLoose = [mention, same].every(({ familyId, family }) => !familyId && !family);
    if (isLoose && one !== other) for (const home of [same.home, other]) homes.set(home, one);
  }

  const kept = entries.filter(({ key }) => !merged.has(key));
  for (const entry of kept) {
    entry.home = homeOf(entry.home);
    entry.relatives &&= entry.relatives.map(({ key, kind }) => ({
      key: merged.get(key)?.key ?? key,
      kind,
    }));
  }
  return kept;
}
