import { groupBy } from '@church-directory/core';
import { Refusal } from '../../../refusal';
import { nameMark } from '../nameKey';
import { streetAddressOf, type Entry } from '../reading/entry';
import { doubtAbout } from './doubts';
import { emailAndFirstName, phoneDigits, type Identity } from './identity';
import { isSound, type ImportSource, type Match } from './match';
import { Matcher } from './matcher';
import { reportRepeats } from './repeats';
import type { Roster } from './roster';

/** Namesakes are compared each with each, so their number has a limit. */
const NAMESAKE_LIMIT = 100;

function refuseCrowds(matches: Match[]): void {
  for (const keyOf of [({ name }: Identity) => name, emailAndFirstName]) {
    for (const crowd of groupBy(matches, ({ identity }) => keyOf(identity)).values()) {
      const line = crowd[0]?.entry.line ?? 0;
      if (crowd.length > NAMESAKE_LIMIT) throw new Refusal('csv_namesakes', { values: { line } });
    }
  }
}

function toMatches(entries: Entry[], { identify }: Roster): Match[] {
  const homeAddresses = new Map<string, string | undefined>();
  for (const entry of entries)
    homeAddresses.set(entry.home, homeAddresses.get(entry.home) ?? streetAddressOf(entry));
  return entries.map((entry) => {
    const address = streetAddressOf(entry) ?? homeAddresses.get(entry.home);
    return {
      entry,
      identity: identify(entry.details, address, entry.family),
      problems: [...(entry.problems ?? [])],
      notes: [...(entry.notes ?? [])],
    };
  });
}

/** A spreadsheet rounds an export's long numbers, which is no edit and so no problem. */
function forgiveRounding(match: Match): void {
  const stored = Number(phoneDigits(match.person?.phone ?? ''));
  match.problems = match.problems.filter(({ code, value = '' }) => {
    if (code !== 'roundedPhone') return true;
    const [mantissa = ''] = value.split(/e/i);
    return (
      Number(stored.toPrecision(Math.min(15, phoneDigits(mantissa).length) || 1)) !==
      Number(value.replace(',', '.'))
    );
  });
}

/**
 * By id; else by e-mail and first name; else by full name, when nothing else disagrees. No two rows
 * get the same person, and a row that may be someone's gets a doubt instead.
 * `knownHomes` has the family of those of the file's households whose id says which it is.
 */
export function matchPeople(
  { entries, isOwnExport, skippedNames }: ImportSource,
  roster: Roster,
  knownHomes: Map<string, string>,
): Match[] {
  const { erasedIds, erasedNames } = roster.directory;
  const matcher = new Matcher(roster, knownHomes, isOwnExport);
  const matches = toMatches(entries, roster);
  refuseCrowds(matches);
  const skipped = new Set(skippedNames);
  if (skipped.size > 0)
    for (const match of matches) match.hadNamesake = skipped.has(nameMark(match.entry.details));

  matcher.matchById(matches);
  const open: Match[] = [];
  for (const match of matches) {
    const id = match.entry.id ?? '';
    if (match.person) forgiveRounding(match);
    else if (erasedIds.has(id)) match.problems = [{ code: 'erased' }];
    else if (!match.identity.name && isSound(match)) match.problems.push({ code: 'noName' });
    else if (!roster.byId.has(id)) open.push(match);
  }
  if (roster.all.length > 0) matcher.matchByName(open);

  reportRepeats(matches, isOwnExport);
  for (const match of open) {
    if (match.person || match.doubt || !isSound(match)) continue;
    if (roster.all.length > 0) match.doubt = doubtAbout(match, matcher, roster);

    if (erasedNames.size > 0 && erasedNames.has(nameMark(match.entry.details)))
      match.doubt = { kind: 'erased', person: match.doubt?.person };
  }
  return matches;
}
