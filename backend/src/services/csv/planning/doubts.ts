import { areNearNames } from './identity';
import { scoreOf, type Likeness } from './likeness';
import type { Match } from './match';
import type { Matcher } from './matcher';
import type { Candidate, Roster } from './roster';

/** An e-mail or address that more people have is the church office's, and says nothing of who a row is. */
const HOUSEHOLD_LIMIT = 20;
/** A name that more people have is not searched for slips. */
const CROWD = 200;

const upTo = (limit: number, candidates: Candidate[]) =>
  candidates.length > limit ? [] : candidates.filter(({ match }) => !match);

/** Whether the row may be this person with a name or birthday mended. */
function resembles({ identity }: Match, { identities }: Candidate, likeness: Likeness): boolean {
  const isNear = (trait: 'firstName' | 'surname') =>
    identities.some((known) => areNearNames(known[trait], identity[trait]));
  const isSame = (trait: 'firstName' | 'surname') =>
    identities.some((known) => known[trait] === identity[trait]);
  const { email, birthday, phone, place, home } = likeness;
  if (email < 0 && birthday < 0) return false;
  if (place > 0 || home > 0) return isNear('firstName') || birthday > 0;
  if (isNear('firstName') && (birthday > 0 || phone > 0)) return true;
  if (place < 0 || home < 0 || birthday < 0 || email < 0) return false;
  if (isSame('surname')) return birthday > 0 || (isNear('firstName') && phone === 0);
  return isSame('firstName') && isNear('surname') && phone === 0;
}

/** For a row that has no one's name: someone who is not in the file, and whom it may still be about. */
export function doubtAbout(match: Match, matcher: Matcher, roster: Roster): Match['doubt'] {
  const { identity } = match;
  const likeliest = (candidates: Candidate[]) => {
    const scoreFor = (candidate: Candidate) =>
      scoreOf(matcher.likeness(match, candidate)) +
      Number(areNearNames(candidate.identity.firstName, identity.firstName));
    return candidates.sort((a, b) => scoreFor(b) - scoreFor(a))[0]?.person;
  };
  const owner = likeliest(upTo(HOUSEHOLD_LIMIT, roster.with('email', identity.email)));
  if (owner) return { kind: 'sameEmail', person: owner };

  const family = roster.membersOf(matcher.familyOf(match));
  const absent = upTo(HOUSEHOLD_LIMIT, family);
  const mayBeMended = (candidate: Candidate) =>
    areNearNames(candidate.identity.firstName, identity.firstName) ||
    (candidate.identity.birthday.slice(-5) === identity.birthday.slice(-5) &&
      identity.birthday !== '');
  const around = new Set([
    ...absent,
    ...upTo(HOUSEHOLD_LIMIT, roster.with('place', identity.place)),
    ...upTo(HOUSEHOLD_LIMIT, roster.with('phone', identity.phone)),
    ...upTo(CROWD, roster.with('birthday', identity.birthday)),
    ...upTo(CROWD, roster.with('surname', identity.surname)).filter(mayBeMended),
    ...upTo(CROWD, roster.with('firstName', identity.firstName)).filter((candidate) =>
      areNearNames(candidate.identity.surname, identity.surname),
    ),
  ]);
  const similar = likeliest(
    [...around].filter((candidate) =>
      resembles(match, candidate, matcher.likeness(match, candidate)),
    ),
  );
  if (similar) return { kind: 'similar', person: similar };

  // The file has the whole family but one, and one more: Bill may have become William.
  const [missing, another] = absent.filter(({ person }) => person.status === 'active');
  if (!missing || another || !family.some((member) => member.match)) return undefined;
  const { email, birthday } = matcher.likeness(match, missing);
  const isAlike = Boolean(identity.birthday) === Boolean(missing.identity.birthday);
  return isAlike && email >= 0 && birthday >= 0
    ? { kind: 'similar', person: missing.person }
    : undefined;
}
