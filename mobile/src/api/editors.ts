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
import { api } from './client';

const keyed = (idempotencyKey: string) => ({ headers: { 'idempotency-key': idempotencyKey } });

export function createPerson(person: NewPerson, key: string): Promise<Person> {
  return api.post('/admin/people', person, keyed(key));
}

export function editPerson(id: string, edit: PersonEdit): Promise<Person> {
  return api.patch(`/admin/people/${id}`, edit);
}

export function archivePerson(id: string, options: ArchiveOptions): Promise<Person> {
  return api.post(`/admin/people/${id}/archive`, options);
}

export function restorePerson(id: string): Promise<RestoreReply> {
  return api.post(`/admin/people/${id}/restore`);
}

export function erasePerson(id: string): Promise<void> {
  return api.delete(`/admin/people/${id}`);
}

export function setRelation({ personId, relatedPersonId, kind }: Relation): Promise<void> {
  return api.put(`/admin/people/${personId}/relations/${relatedPersonId}`, { kind });
}

export function removeRelation({ personId, relatedPersonId }: Relation): Promise<void> {
  return api.delete(`/admin/people/${personId}/relations/${relatedPersonId}`);
}

export function addMilestone(
  personId: string,
  details: MilestoneDetails,
  key: string,
): Promise<Milestone> {
  return api.post(`/admin/people/${personId}/milestones`, details, keyed(key));
}

export function removeMilestone({ id, personId }: Milestone): Promise<void> {
  return api.delete(`/admin/people/${personId}/milestones/${id}`);
}

export type PhotoOwner = `${'people' | 'families'}/${string}`;

export function setPhoto(owner: PhotoOwner, photo: PickedPhoto): Promise<unknown> {
  const form = new FormData();
  form.append('photo', photoPart(photo));
  return api.put(`/admin/${owner}/photo`, form);
}

export function removePhoto(owner: PhotoOwner): Promise<unknown> {
  return api.delete(`/admin/${owner}/photo`);
}

export function createFamily(family: NewFamily, key: string): Promise<Family> {
  return api.post('/admin/families', family, keyed(key));
}

export function editFamily(id: string, edit: FamilyEdit): Promise<Family> {
  return api.patch(`/admin/families/${id}`, edit);
}

export function removeFamily(id: string): Promise<void> {
  return api.delete(`/admin/families/${id}`);
}

export function joinFamily(id: string, personId: string): Promise<Person> {
  return api.put(`/admin/families/${id}/members/${personId}`);
}

export function leaveFamily(id: string, personId: string): Promise<Person> {
  return api.delete(`/admin/families/${id}/members/${personId}`);
}

export function createGroup(group: GroupDetails, key: string): Promise<Group> {
  return api.post('/admin/groups', group, keyed(key));
}

export function editGroup(id: string, edit: GroupEdit): Promise<Group> {
  return api.patch(`/admin/groups/${id}`, edit);
}

export function removeGroup(id: string): Promise<void> {
  return api.delete(`/admin/groups/${id}`);
}

export function setMembership(
  id: string,
  personId: string,
  details?: MembershipDetails,
): Promise<GroupMember> {
  return api.put(`/admin/groups/${id}/members/${personId}`, details);
}

export function endMembership(id: string, personId: string): Promise<void> {
  return api.delete(`/admin/groups/${id}/members/${personId}`);
}
