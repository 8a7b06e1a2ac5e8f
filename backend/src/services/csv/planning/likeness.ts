import { streetAddressOf } from '../reading/entry';
import { formerValues } from '../directory';
import { birthdaysDiffer, type Identity } from './identity';
import type { Match } from './match';
import type { Candidate, Roster } from './roster';

/** They agree, they disagree, or one of them does not say. */
export type Verdict = 1 | -1 | 0;

export interface Likeness extends Record<
  'name' | 'email' | 'birthday' | 'phone' | 'place' | 'family' | 'home' | 'suffix',
  Verdict
> {
  isCopy: boolean;
  hadNamesake: boolean;
}

const WEIGHTS = {
  email: 4,
  birthday: 4,
  home: 3,
  name: 2,
  suffix: 2,
  phone: 2,
  place: 2,
  family: 1,
};
const TRAITS = Object.keys(WEIGHTS) as (keyof typeof WEIGHTS)[];
const COPY_WEIGHT = 8;

function verdictOn(trait: keyof Identity, { identity }: Match, candidate: Candidate): Verdict {
  const written = identity[trait];
  if (!written) return 0;
  if (candidate.identities.some((known) => known[trait] === written)) return 1;
  return candidate.identity[trait] ? -1 : 0;
}

function onBirthday(match: Match, candidate: Candidate): Verdict {
  const verdict = verdictOn('birthday', match, candidate);
  if (verdict >= 0) return verdict;
  const [written, stored] = [match.identity.birthday, candidate.identity.birthday];
  const isCenturyGuessed =
    match.entry.shortYears?.includes('birthday') && written.slice(2) === stored.slice(2);
  return isCenturyGuessed || !birthdaysDiffer(written, stored) ? 1 : -1;
}

/** `homeFamily` is the family that the row's household is known to be, if any. */
export function likenessOf(
  match: Match,
  candidate: Candidate,
  roster: Roster,
  homeFamily: string | undefined,
): Likeness {
  const { identity, entry } = match;
  const { id, familyId } = candidate.person;
  const isAtHome =
    homeFamily !== undefined &&
    [familyId, ...formerValues(roster.directory, id, 'familyId')].includes(homeFamily);
  const places = identity.place ? roster.placesOf(candidate) : [];
  // A child with no address of their own has not moved just because the parents' rows say so.
  const isMovedAlong = isAtHome && !streetAddressOf(entry);
  return {
    isCopy: roster.isCopy(match, candidate),
    hadNamesake: match.hadNamesake ?? false,
    name: verdictOn('name', match, candidate),
    email: verdictOn('email', match, candidate),
    phone: verdictOn('phone', match, candidate),
    family: verdictOn('family', match, candidate),
    birthday: onBirthday(match, candidate),
    suffix: candidate.identities.some(({ suffix }) => suffix === identity.suffix) ? 0 : -1,
    place: places.includes(identity.place) ? 1 : places.length > 0 && !isMovedAlong ? -1 : 0,
    home: isAtHome ? 1 : homeFamily && familyId ? -1 : 0,
  };
}

export function scoreOf(likeness: Likeness): number {
  return TRAITS.reduce(
    (sum, trait) => sum + likeness[trait] * WEIGHTS[trait],
    likeness.isCopy ? COPY_WEIGHT : 0,
  );
}

/** For a row with the person's name, or e-mail and first name: whether nothing else speaks against it. */
export function isCertain({
  isCopy,
  hadNamesake,
  email,
  birthday,
  suffix,
  place,
  home,
}: Likeness): boolean {
  if (birthday < 0 || suffix < 0 || email < 0) return false;
  if (hadNamesake && !isCopy && birthday === 0) return false;
  if (email > 0) return true;
  return place >= 0 && (home >= 0 || isCopy || birthday > 0 || place > 0);
}

/** Namesakes of whom so much differs that there is nothing to ask. */
export function isSomeoneElse({ email, birthday, place, home }: Likeness): boolean {
  return email < 0 && birthday < 0 && place <= 0 && home <= 0;
}
