import {
  fullName,
  hasYear,
  inFieldOrder,
  isDateField,
  personDetailFields,
  privateFieldsAfter,
  withoutYear,
  type CalendarDate,
  type PersonField,
} from '@church-directory/core';
import type { RowProblem } from '../../../i18n/rowProblems';
import { formerValues, type Directory, type StoredPerson } from '../directory';
import { nameKey } from '../nameKey';
import type { Entry } from '../reading/entry';
import type { Effect } from './effect';
import { phoneDigits } from './identity';
import type { Match } from './match';

/** "JOSE" and "Jose" say nothing new about "José". */
function isPoorerSpelling(written: string, stored: string): boolean {
  const hasAccents = (text: string) => /[^ -~]/.test(text);
  const isOneCase = written === written.toUpperCase() || written === written.toLowerCase();
  return isOneCase || (hasAccents(stored) && !hasAccents(written));
}

/** Whether the cell is this value, or what is left of it in a spreadsheet or a plainer list. */
function saysNoMore(entry: Entry, field: PersonField, written: string, value: string): boolean {
  if (written === value) return true;
  if (field === 'phone')
    return (
      /^\d+$/.test(written) &&
      Boolean(value) &&
      phoneDigits(written) === phoneDigits(value) &&
      !written.startsWith('0')
    );
  if (field === 'otherNames' && !entry.version)
    return written.split(', ').every((name) => value.split(', ').includes(name));
  if (!isDateField(field) || !value) return false;
  if (!hasYear(written)) return written === withoutYear(value);
  return Boolean(entry.shortYears?.includes(field)) && written.slice(2) === value.slice(2);
}

function newDetails(
  { entry, identity }: Match,
  details: Effect['details'],
  person: StoredPerson,
): Effect['details'] {
  const changed: Effect['details'] = {};
  for (const field of personDetailFields) {
    const [written, stored] = [details[field], person[field]];
    if (written === null ? stored : written && !saysNoMore(entry, field, written, stored ?? ''))
      changed[field] = written;
  }
  if (!(changed.firstName ?? changed.lastName) || entry.id === person.id) return changed;
  if (identity.name !== nameKey(fullName(person))) return changed;
  for (const field of ['firstName', 'lastName'] as const) {
    const isResplit = identity.firstName !== nameKey(person.firstName);
    if (isResplit || isPoorerSpelling(changed[field] ?? '', person[field])) delete changed[field];
  }
  return changed;
}

/** All in which the row differs from the person. It adds to groups and privacy, and takes from neither. */
export function differenceOf(
  match: Match,
  written: Effect,
  person: StoredPerson,
  directory: Directory,
): Effect {
  const current = new Map(
    (directory.memberships.get(person.id) ?? []).map((member) => [member.groupId, member]),
  );
  const privateFields = inFieldOrder([...person.privateFields, ...(written.privateFields ?? [])]);
  return {
    details: newDetails(match, written.details, person),
    family: written.family?.id === person.familyId ? undefined : written.family,
    memberships: written.memberships.filter(({ group, isLeader }) => {
      const held = current.get(group.id);
      return !held || (isLeader && !held.isLeader);
    }),
    relations: written.relations,
    status: written.status === person.status ? undefined : written.status,
    privateFields: privateFields.length > person.privateFields.length ? privateFields : undefined,
    unlisted: person.unlisted ? undefined : written.unlisted,
  };
}

/** Without what would take back a change made in the app: since the export, if the row is from one. */
export function withoutReverts(
  { entry }: Match,
  effect: Effect,
  person: StoredPerson,
  directory: Directory,
): Effect {
  if (!directory.formers.has(person.id)) return effect;
  const version = entry.id === person.id ? entry.version : undefined;
  const formers = (field: string) => formerValues(directory, person.id, field, version);
  const details = { ...effect.details };
  for (const field of personDetailFields) {
    const written = details[field] ?? '';
    const isName = field === 'firstName' || field === 'lastName';
    const isFormer = (former: string) =>
      saysNoMore(entry, field, written, former) ||
      (isName && nameKey(written) === nameKey(former) && isPoorerSpelling(written, former));
    if (formers(field).some(isFormer)) delete details[field];
  }
  const leftGroups = new Set(formers('groups').map(nameKey));
  const wasPrivate = (field: string) =>
    formers('privateFields').some((list) => list.includes(`"${field}"`));
  const privateFields = effect.privateFields?.filter(
    (field) => person.privateFields.includes(field) || !wasPrivate(field),
  );
  const { family } = effect;
  const isMoveUndone = formers('familyId').some(
    (id) => id === family?.id || family?.isNew || (!id && !version),
  );
  return {
    details,
    family: isMoveUndone ? undefined : family,
    memberships: effect.memberships.filter(({ group }) => !leftGroups.has(nameKey(group.name))),
    relations: effect.relations,
    status: formers('status').includes(effect.status ?? '') ? undefined : effect.status,
    privateFields:
      privateFields?.length === person.privateFields.length ? undefined : privateFields,
    unlisted: formers('unlisted').includes('true') ? undefined : effect.unlisted,
  };
}

/** A birthday that first shows someone to be a child makes their phone and e-mail private. */
export function withChildPrivacy(
  effect: Effect,
  person: StoredPerson,
  today: CalendarDate,
): Effect {
  if (!effect.details.birthday) return effect;
  const current = { ...person, privateFields: effect.privateFields ?? person.privateFields };
  const privateFields = privateFieldsAfter(current, effect.details, today);
  return privateFields.length > current.privateFields.length
    ? { ...effect, privateFields }
    : effect;
}

/** What was taken out of an export's row, and is not taken out of the directory. */
export function removalsIn(
  { entry }: Match,
  written: Effect,
  person: StoredPerson,
  directory: Directory,
  exported: string[],
): RowProblem[] {
  if (entry.id !== person.id || entry.version !== person.version || entry.problems || entry.notes)
    return [];
  const emptied = [
    ...personDetailFields.filter((field) => person[field] && !entry.details[field]),
    ...(person.familyId && !entry.familyId && !entry.family ? ['family'] : []),
  ].filter((field) => exported.includes(field));
  const notes = emptied.map((field): RowProblem => ({ code: 'emptied', values: { field } }));

  const listed = new Map(written.memberships.map(({ group, isLeader }) => [group.id, isLeader]));
  const dropped = (directory.memberships.get(person.id) ?? []).filter(
    ({ groupId, isLeader }) => !listed.has(groupId) || (isLeader && !listed.get(groupId)),
  );
  if (dropped.length > 0 && exported.includes('groups')) {
    const names = dropped.slice(0, 10).map(({ groupId }) => directory.groups.get(groupId)?.name);
    notes.push({ code: 'droppedGroup', values: { name: names.join(', ') } });
  }
  const isShown =
    (exported.includes('unlisted') && person.unlisted && !entry.unlisted) ||
    (exported.includes('privateFields') &&
      person.privateFields.some((field) => !entry.privateFields?.includes(field)));
  return isShown ? [...notes, { code: 'staysPrivate' }] : notes;
}
