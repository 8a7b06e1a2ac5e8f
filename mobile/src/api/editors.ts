import type {
  ArchiveOptions,
  Family,
  FamilyEdit,
  Group,
  GroupDetails,
  GroupEdit,
  GroupMember,
  MembershipDetails,
  Milestone,
  MilestoneDetails,
  NewFamily,
  NewPerson,
  Person,
  PersonEdit,
  Relation,
  RestoreReply,
} from '@church-directory/core';
import { photoPart } from '@/platform/photoPart';
import type { PickedPhoto } from '@/platform/pickPhoto';
import { call } from './client';

export function createPerson(person: NewPerson, key: string): Promise<Person> {
  return call('POST /admin/people', { body: person, idempotencyKey: key });
}

export function editPerson(id: string, edit: PersonEdit): Promise<Person> {
  return call('PATCH /admin/people/:id', { ids: { id }, body: edit });
}

export function archivePerson(id: string, options: ArchiveOptions): Promise<Person> {
  return call('POST /admin/people/:id/archive', { ids: { id }, body: options });
}

export function restorePerson(id: string): Promise<RestoreReply> {
  return call('POST /admin/people/:id/restore', { ids: { id } });
}

export function erasePerson(id: string): Promise<void> {
  return call('DELETE /admin/people/:id', { ids: { id } });
}

export function setRelation({ personId, relatedPersonId, kind }: Relation): Promise<void> {
  return call('PUT /admin/people/:id/relations/:personId', {
    ids: { id: personId, personId: relatedPersonId },
    body: { kind },
  });
}

export function removeRelation({ personId, relatedPersonId }: Relation): Promise<void> {
  return call('DELETE /admin/people/:id/relations/:personId', {
    ids: { id: personId, personId: relatedPersonId },
  });
}

export function addMilestone(
  personId: string,
  details: MilestoneDetails,
  key: string,
): Promise<Milestone> {
  return call('POST /admin/people/:id/milestones', {
    ids: { id: personId },
    body: details,
    idempotencyKey: key,
  });
}

export function editMilestone(
  { id, personId }: Milestone,
  details: MilestoneDetails,
): Promise<Milestone> {
  return call('PUT /admin/people/:id/milestones/:milestoneId', {
    ids: { id: personId, milestoneId: id },
    body: details,
  });
}

export function removeMilestone({ id, personId }: Milestone): Promise<void> {
  return call('DELETE /admin/people/:id/milestones/:milestoneId', {
    ids: { id: personId, milestoneId: id },
  });
}

export interface PhotoOwner {
  kind: 'people' | 'families';
  id: string;
}

export function setPhoto({ kind, id }: PhotoOwner, photo: PickedPhoto): Promise<unknown> {
  const body = new FormData();
  body.append('photo', photoPart(photo));
  return call(`PUT /admin/${kind}/:id/photo`, { ids: { id }, body });
}

export function removePhoto({ kind, id }: PhotoOwner): Promise<unknown> {
  return call(`DELETE /admin/${kind}/:id/photo`, { ids: { id } });
}

export function createFamily(family: NewFamily, key: string): Promise<Family> {
  return call('POST /admin/families', { body: family, idempotencyKey: key });
}

export function editFamily(id: string, edit: FamilyEdit): Promise<Family> {
  return call('PATCH /admin/families/:id', { ids: { id }, body: edit });
}

export function removeFamily(id: string): Promise<void> {
  return call('DELETE /admin/families/:id', { ids: { id } });
}

export function joinFamily(id: string, personId: string): Promise<Person> {
  return call('PUT /admin/families/:id/members/:personId', { ids: { id, personId } });
}

export function leaveFamily(id: string, personId: string): Promise<Person> {
  return call('DELETE /admin/families/:id/members/:personId', { ids: { id, personId } });
}

export function createGroup(group: GroupDetails, key: string): Promise<Group> {
  return call('POST /admin/groups', { body: group, idempotencyKey: key });
}

export function editGroup(id: string, edit: GroupEdit): Promise<Group> {
  return call('PATCH /admin/groups/:id', { ids: { id }, body: edit });
}

export function removeGroup(id: string): Promise<void> {
  return call('DELETE /admin/groups/:id', { ids: { id } });
}

export function setMembership(
  id: string,
  personId: string,
  details: MembershipDetails = {},
): Promise<GroupMember> {
  return call('PUT /admin/groups/:id/members/:personId', { ids: { id, personId }, body: details });
}

export function endMembership(id: string, personId: string): Promise<void> {
  return call('DELETE /admin/groups/:id/members/:personId', { ids: { id, personId } });
}
