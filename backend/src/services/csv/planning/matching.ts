import { groupBy } from '@church-directory/core';
import { Refusal } from '../../../refusal';
import type { Directory } from '../directory';
import type { EntryList } from '../reading/entries';
import {
  birthdaysDiffer,
  bothKnownAndDiffer,
  emailAndFirstName,
  identityOf,
  type Identity,
} from './identity';
import { isOpen, Matcher, repeatOf, type Match } from './matcher';

/** Namesakes are compared each with each, so their number has a limit. */
const NAMESAKE_LIMIT = 100;

/** A row is a repeat when nothing tells it from an earlier one of the same name. */
function reportRepeats(matches: Match[], isOwnExport: boolean): void {
  const areDistinct = (a: Match, b: Match) =>
    bothKnownAndDiffer(a.identity.email, b.identity.email) ||
    birthdaysDiffer(a.identity.birthday, b.identity.birthday) ||
    bothKnownAndDiffer(a.entry.familyId, b.entry.familyId) ||
    (isOwnExport && bothKnownAndDiffer(a.entry.id, b.entry.id)) ||
    (bothKnownAndDiffer(a.identity.family, b.identity.family) &&
      !(a.identity.email && b.identity.email));

  const sound = matches.filter(({ problems }) => problems.length === 0);
  for (const namesakes of groupBy(sound, ({ identity }) => identity.name).values()) {
    if (namesakes.length === 1) continue;
    const kept = namesakes.filter(({ person }) => person);
    for (const match of namesakes.filter(isOpen)) {
      const earlier = kept.find((other) => !areDistinct(match, other));
      if (earlier) match.problems.push(repeatOf(earlier.entry.line));
      else kept.push(match);
    }
  }
}

function refuseCrowds(matches: Match[]): void {
  for (const keyOf of [({ name }: Identity) => name, emailAndFirstName]) {
    for (const crowd of groupBy(matches, ({ identity }) => keyOf(identity)).values()) {
      const line = crowd[0]?.entry.line ?? 0;
      if (crowd.length > NAMESAKE_LIMIT) throw new Refusal('csv_namesakes', { values: { line } });
    }
  }
}

/** By id; else by e-mail and first name; else by full name. No two rows get the same person. */
export function matchPeople({ entries, isOwnExport }: EntryList, directory: Directory): Match[] {
  const matcher = new Matcher(directory);
  const matches = entries.map((entry): Match => ({
    entry,
    identity: identityOf(entry.details, entry.family),
    problems: [...(entry.problems ?? [])],
  }));
  refuseCrowds(matches);
  const faulty = matches.filter((match) => !isOpen(match));

  for (const match of matches.filter(isOpen)) matcher.matchById(match);
  for (const match of matches.filter(isOpen))
    if (!match.identity.name) match.problems.push({ code: 'noName' });
  reportRepeats(matches, isOwnExport);
  matcher.matchByDetails(matches);
  for (const match of faulty) matcher.reserve(match);
  for (const match of matches.filter(isOpen)) match.doubt = matcher.doubtOf(match);
  return matches;
}
