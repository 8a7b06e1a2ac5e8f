import { createHash } from 'node:crypto';
import {
  fullName,
  inFieldOrder,
  startingPrivacy,
  type CalendarDate,
  type ImportAction,
  type ImportChange,
  type ImportChoice,
  type ImportChoices,
} from '@church-directory/core';
import { Refusal } from '../../../refusal';
import type { Directory, StoredPerson } from '../directory';
import { householdMark } from '../layouts';
import { changesOf, type Effect } from './effect';
import { placeInFamilies } from './households';
import { isSound, type ImportSource, type Match } from './match';
import { matchPeople } from './matching';
import { GroupFinder } from './memberships';
import { linksAmong, planRelations, widowedAmong } from './relations';
import { Roster } from './roster';
import { differenceOf, removalsIn, withChildPrivacy, withoutReverts } from './updates';

export interface Update extends Effect {
  person: StoredPerson;
  changes: ImportChange[];
  heldBack: ImportChange[];
}

export interface Step {
  match: Match;
  action: ImportAction;
  /** All that the row says, which is what adding them would store. */
  written: Effect;
  /** What it does to the person whom it is about, or may be about. */
  update?: Update;
}

const choiceFor = ({ entry }: Match, choices: ImportChoices): ImportChoice | undefined =>
  choices[entry.key] ?? choices[entry.line];

/** A row of an export whose person has changed since it was made. */
const isOutdated = ({ entry, person }: Match) =>
  person !== undefined && entry.id === person.id && (entry.version ?? Infinity) < person.version;

function applyChoices(matches: Match[], choices: ImportChoices): void {
  const lines = new Map<StoredPerson, number>();
  for (const match of matches.filter(isSound)) {
    const choice = choiceFor(match, choices);
    match.isLeftOut = choice === 'skip';
    if (choice === 'add') match.doubt = undefined;
    if (choice === 'add' && isOutdated(match)) match.person = undefined;
    const person = match.doubt?.person;
    if (!person || (choice !== 'update' && choice !== 'overwrite')) continue;
    const first = lines.get(person);
    if (first) {
      const values = { first, second: match.entry.line, name: fullName(person) };
      throw new Refusal('import_same_person', { values });
    }
    lines.set(person, match.entry.line);
    Object.assign(match, { person, doubt: undefined });
  }
}

/** The family that each of the file's households is, where its id says so. */
function homesById(
  { entries, households }: ImportSource,
  { families }: Directory,
): Map<string, string> {
  const homes = new Map<string, string>();
  if (families.size === 0) return homes;
  for (const { home, familyId, key } of entries) {
    if (!familyId || key !== home) continue;
    const family =
      families.get(familyId) ?? families.get(households[householdMark(familyId)] ?? '');
    if (family) homes.set(home, family.id);
  }
  return homes;
}

/** What importing the rows would do. The same rows, directory and choices always give the same plan. */
export function planImport(
  source: ImportSource,
  directory: Directory,
  today: CalendarDate,
  choices: ImportChoices = {},
): Step[] {
  const roster = new Roster(directory);
  const byHome = homesById(source, directory);
  const matches = matchPeople(source, roster, byHome);
  applyChoices(matches, choices);
  const placed = placeInFamilies(matches, source, roster, {
    byHome,
    families: new Set(Object.values(source.households)),
  });
  const links = linksAmong(matches, placed);
  const relations = planRelations(links, directory);
  const widowed = widowedAmong(matches, links, placed);
  const groups = new GroupFinder(directory.groups);

  function writtenBy(match: Match, person?: StoredPerson): Effect {
    const { details, groups: named, status, privateFields, unlisted } = match.entry;
    const late = widowed.get(match);
    // A date that was entered after the death may be that of a new marriage.
    const anniversary = late?.person?.status === 'archived' ? undefined : null;
    return {
      details: late ? { ...details, anniversary } : details,
      family: placed.get(match),
      memberships: groups.named(named, directory.memberships.get(person?.id ?? '')),
      relations: relations.get(match) ?? [],
      status,
      privateFields,
      unlisted,
    };
  }

  function updateOf(match: Match, written: Effect, person: StoredPerson): Update {
    const whole = differenceOf(match, written, person, directory);
    // Which family they would be in is settled once the admin has said who they are.
    if (match.doubt && person.familyId && whole.family?.isNew) whole.family = undefined;
    const describe = (effect: Effect) => {
      const full = withChildPrivacy(effect, person, today);
      return { ...full, person, changes: changesOf(full, person, directory), heldBack: [] };
    };
    const safe = withoutReverts(match, whole, person, directory);
    const all = describe(whole);
    if (safe === whole || choiceFor(match, choices) === 'overwrite') return all;
    const some = describe(safe);
    // An outdated row that was not edited has nothing else to offer.
    if (isOutdated(match) && some.changes.length === 0) return all;
    const isApplied = ({ field, after }: ImportChange) =>
      some.changes.some((change) => change.field === field && change.after === after);
    return { ...some, heldBack: all.changes.filter((change) => !isApplied(change)) };
  }

  return matches.map((match): Step => {
    const person = match.person ?? match.doubt?.person;
    const written = writtenBy(match, person);
    if (!isSound(match)) return { match, written, action: 'error' };
    const update = person && updateOf(match, written, person);
    const choice = choiceFor(match, choices);
    if (
      update?.changes.length &&
      isOutdated(match) &&
      choice !== 'update' &&
      choice !== 'overwrite'
    )
      match.doubt = { kind: 'changed', person };
    if (match.person && update)
      match.notes.push(...removalsIn(match, written, match.person, directory, source.exported));

    if (match.doubt) return { match, written, update, action: 'choice' };
    if (update)
      return { match, written, update, action: update.changes.length > 0 ? 'update' : 'unchanged' };
    const { privateFields } = startingPrivacy(written.details, today);
    if (privateFields.length > 0)
      written.privateFields = inFieldOrder([...privateFields, ...(written.privateFields ?? [])]);
    return { match, written, action: 'create' };
  });
}

/** Equal for two plans of the same rows only if they do the same, to people in the same state. */
export function fingerprintOf(plan: Step[]): string {
  const outline = plan.map(({ action, written, update }) => [
    action,
    written.family?.id,
    written.memberships.map(({ group }) => group.id),
    update && [update.person.id, update.person.version, update.changes],
  ]);
  return createHash('sha256').update(JSON.stringify(outline)).digest('hex');
}
