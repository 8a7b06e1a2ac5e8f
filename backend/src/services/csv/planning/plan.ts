import { createHash } from 'node:crypto';
import {
  hasYear,
  personDetailFields,
  withoutYear,
  type ImportAction,
  type ImportChange,
} from '@church-directory/core';
import type { RowProblem } from '../../../i18n/rowProblems';
import type { Directory, StoredPerson } from '../directory';
import type { EntryList } from '../reading/entries';
import type { Entry } from '../reading/entry';
import { placeInFamilies, type PlannedFamily } from './households';
import { identityOf } from './identity';
import type { Match } from './matcher';
import { matchPeople } from './matching';
import { GroupFinder, type PlannedMembership } from './memberships';

/** What a row does to one person. */
export interface Effect {
  details: Entry['details'];
  family?: PlannedFamily;
  memberships: PlannedMembership[];
  status?: Entry['status'];
}

/** Holds only what differs from the stored person. */
export interface Update extends Effect {
  person: StoredPerson;
  changes: ImportChange[];
}

/** A row with both effects leaves the choice to the admin. */
export interface Step {
  entry: Entry;
  action: ImportAction;
  problems: RowProblem[];
  create?: Effect;
  update?: Update;
}

/** "JOSE" and "Jose" say nothing new about "José". */
function isPoorerSpelling(written: string, stored: string): boolean {
  const hasAccents = (text: string) => /[^ -~]/.test(text);
  const isOneCase = written === written.toUpperCase() || written === written.toLowerCase();
  return isOneCase || (hasAccents(stored) && !hasAccents(written));
}

function newDetails({ entry, identity }: Match, person: StoredPerson): Entry['details'] {
  const details: Entry['details'] = {};
  for (const field of personDetailFields) {
    const value = entry.details[field];
    if (value && value !== person[field]) details[field] = value;
  }
  const { birthday, firstName, lastName } = details;
  if (birthday && !hasYear(birthday) && birthday === withoutYear(person.birthday ?? ''))
    delete details.birthday;

  const isRespelt = (firstName ?? lastName) && identity.name === identityOf(person).name;
  if (isRespelt && entry.id !== person.id) {
    const isResplit = identity.firstName !== identityOf(person).firstName;
    for (const field of ['firstName', 'lastName'] as const)
      if (isResplit || isPoorerSpelling(details[field] ?? '', person[field])) delete details[field];
  }
  return details;
}

/** `Choir (leader); Ushers`, as the file may say it too. */
export function listGroups(groups: { name: string; isLeader?: boolean }[]): string {
  return groups.map(({ name, isLeader }) => (isLeader ? `${name} (leader)` : name)).join('; ');
}

function changesOf(effect: Effect, person: StoredPerson, directory: Directory): ImportChange[] {
  const changes: ImportChange[] = [];
  for (const field of personDetailFields) {
    const after = effect.details[field];
    if (after) changes.push({ field, before: person[field], after });
  }
  if (effect.family) {
    const before = directory.families.get(person.familyId ?? '')?.name ?? null;
    changes.push({ field: 'family', before, after: effect.family.name });
  }
  if (effect.memberships.length > 0) {
    const groups = new Map<string, { name: string; isLeader: boolean }>();
    for (const { groupId, isLeader } of directory.memberships.get(person.id) ?? [])
      groups.set(groupId, { name: directory.groups.get(groupId)?.name ?? '', isLeader });
    const before = listGroups([...groups.values()]) || null;
    for (const { group, isLeader } of effect.memberships)
      groups.set(group.id, { name: group.name, isLeader });
    changes.push({ field: 'groups', before, after: listGroups([...groups.values()]) });
  }
  if (effect.status) changes.push({ field: 'status', before: person.status, after: effect.status });
  return changes;
}

/** What importing the rows would do. The same rows and directory always give the same plan. */
export function planImport(list: EntryList, directory: Directory): Step[] {
  const matches = matchPeople(list, directory);
  const families = placeInFamilies(matches, directory);
  const groups = new GroupFinder(directory);

  return matches.map((match): Step => {
    const { entry, problems, person, doubt } = match;
    if (problems.length > 0) return { entry, problems, action: 'error' };
    const { details, status } = entry;
    const family = families.get(match);
    const updateOf = (person: StoredPerson): Update => {
      const effect = {
        details: newDetails(match, person),
        family: family?.id === person.familyId ? undefined : family,
        memberships: groups.additions(entry.groups, directory.memberships.get(person.id)),
        status: status === person.status ? undefined : status,
      };
      return { ...effect, person, changes: changesOf(effect, person, directory) };
    };

    if (person) {
      const update = updateOf(person);
      const action = update.changes.length > 0 ? 'update' : 'unchanged';
      return { entry, problems, action, update };
    }
    return {
      entry,
      problems,
      action: doubt?.kind === 'renamed' ? 'choice' : 'create',
      create: { details, family, memberships: groups.additions(entry.groups), status },
      update: doubt && updateOf(doubt.person),
    };
  });
}

/** Equal for two plans of the same rows only if they do the same, to people in the same state. */
export function fingerprintOf(plan: Step[]): string {
  const placesOf = (effect?: Effect) =>
    effect && [effect.family?.id, effect.memberships.map(({ group }) => group.id)];
  const outline = plan.map(({ action, create, update }) => [
    action,
    placesOf(create),
    placesOf(update),
    update && [update.person.id, update.person.version, update.changes],
  ]);
  return createHash('sha256').update(JSON.stringify(outline)).digest('hex');
}
