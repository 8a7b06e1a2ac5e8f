import { dateFields, groupBy, personDetailFields } from '@church-directory/core';
import { birthdaysDiffer, bothKnownAndDiffer } from './identity';
import { isSound, type Match } from './match';

/** Whether anything tells two rows of one name apart. */
export function areDistinct(a: Match, b: Match, isOwnExport: boolean): boolean {
  const differ = (valueOf: (match: Match) => string | undefined) =>
    bothKnownAndDiffer(valueOf(a), valueOf(b));
  const haveEmails = Boolean(a.identity.email && b.identity.email);
  return (
    a.entry.line === b.entry.line ||
    birthdaysDiffer(a.identity.birthday, b.identity.birthday) ||
    differ(({ identity }) => identity.email) ||
    differ(({ identity }) => identity.phone) ||
    differ(({ entry }) => entry.familyId) ||
    differ(({ entry }) => entry.role) ||
    dateFields.some(
      (field) => field !== 'birthday' && differ(({ entry }) => entry.details[field]),
    ) ||
    (isOwnExport && differ(({ entry }) => entry.id)) ||
    (!haveEmails &&
      (differ(({ identity }) => identity.family) || differ(({ identity }) => identity.place)))
  );
}

/** A father whose row was skipped while his son's went in is no repeat once it is mended. */
function isMendedNamesake(match: Match, other: Match): boolean {
  const saysMore = personDetailFields.some(
    (field) => match.entry.details[field] && !other.entry.details[field],
  );
  return Boolean(match.hadNamesake && other.person && saysMore);
}

/** A row is a repeat when nothing tells it from one of the same name that is earlier, or is someone listed. */
export function reportRepeats(matches: Match[], isOwnExport: boolean): void {
  for (const namesakes of groupBy(
    matches.filter(isSound),
    ({ identity }) => identity.name,
  ).values()) {
    if (namesakes.length === 1) continue;
    const kept = namesakes.filter(({ person }) => person);
    for (const match of namesakes.filter(({ person }) => !person)) {
      const same = kept.find(
        (other) => !areDistinct(match, other, isOwnExport) && !isMendedNamesake(match, other),
      );
      const neighbour = kept.find((other) => other.identity.place === match.identity.place);
      if (same) match.problems.push({ code: 'repeated', values: { line: same.entry.line } });
      else kept.push(match);
      if (
        !same &&
        neighbour &&
        !birthdaysDiffer(match.identity.birthday, neighbour.identity.birthday)
      )
        match.notes.push({ code: 'sameName', values: { line: neighbour.entry.line } });
    }
  }
}
