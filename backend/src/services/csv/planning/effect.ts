import {
  fullName,
  personDetailFields,
  type HideableField,
  type ImportChange,
  type Person,
  type PersonField,
} from '@church-directory/core';
import type { Directory, StoredPerson } from '../directory';
import type { PlannedFamily } from './families';
import type { Match } from './match';
import type { PlannedMembership } from './memberships';
import type { PlannedRelation } from './relations';

/** What a row does to one person. For someone listed, it holds only what differs. */
export interface Effect {
  /** Only a widow's or widower's anniversary is ever emptied. */
  details: Partial<Record<PersonField, string | null>>;
  family?: PlannedFamily;
  memberships: PlannedMembership[];
  relations: PlannedRelation[];
  status?: Person['status'];
  /** All of them, with those that were private before. */
  privateFields?: HideableField[];
  unlisted?: true;
}

/** `Choir (leader); Ushers`, as the file may say it too. */
export function listGroups(groups: { name: string; isLeader?: boolean }[]): string {
  return groups.map(({ name, isLeader }) => (isLeader ? `${name} (leader)` : name)).join('; ');
}

function nameOf({ entry, person }: Match): string {
  const { firstName = person?.firstName ?? '', lastName = person?.lastName ?? '' } = entry.details;
  return fullName({ firstName, lastName });
}

/** A large household's head has many, and the first few make the point. */
const RELATIVES_SHOWN = 20;

/** `Petra Tarrow (spouse); Sam Tarrow (child)` */
export function listRelatives(relations: PlannedRelation[]): string {
  return relations
    .slice(0, RELATIVES_SHOWN)
    .map(({ relative, kind }) => `${nameOf(relative)} (${kind})`)
    .join('; ');
}

function groupChange(
  { memberships }: Effect,
  person: StoredPerson,
  directory: Directory,
): ImportChange {
  const groups = new Map<string, { name: string; isLeader: boolean }>();
  for (const { groupId, isLeader } of directory.memberships.get(person.id) ?? [])
    groups.set(groupId, { name: directory.groups.get(groupId)?.name ?? '', isLeader });
  const before = listGroups([...groups.values()]) || null;
  for (const { group, isLeader } of memberships)
    groups.set(group.id, { name: group.name, isLeader });
  return { field: 'groups', before, after: listGroups([...groups.values()]) };
}

/** The effect in words, for the preview and the log. */
export function changesOf(
  effect: Effect,
  person: StoredPerson,
  directory: Directory,
): ImportChange[] {
  const changes: ImportChange[] = [];
  const add = (field: ImportChange['field'], before: string | null | undefined, after: string) =>
    changes.push({ field, before: before || null, after });
  for (const field of personDetailFields) {
    const after = effect.details[field];
    if (after !== undefined) add(field, person[field], after ?? '');
  }
  if (effect.family)
    add('family', directory.families.get(person.familyId ?? '')?.name, effect.family.name);
  if (effect.relations.length > 0) add('relatives', null, listRelatives(effect.relations));
  if (effect.memberships.length > 0) changes.push(groupChange(effect, person, directory));
  if (effect.status) add('status', person.status, effect.status);
  if (effect.privateFields)
    add('privateFields', person.privateFields.join(', '), effect.privateFields.join(', '));
  if (effect.unlisted) add('unlisted', null, 'yes');
  return changes;
}
