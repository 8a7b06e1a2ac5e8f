import {
  personDetailFields,
  withoutYear,
  type Family,
  type HideableField,
  type Person,
  type PersonField,
  type Privacy,
  type Role,
} from '@church-directory/core';
import type { Family as FamilyRow, Person as PersonRow } from '../../generated/client';

export interface Viewpoint {
  role: Role;
  /** Of one person, as `seenBy` gives them. */
  hiddenFields: readonly HideableField[];
}

/** For admins, and for a member looking at their own record. */
export const SEES_EVERYTHING: Viewpoint = { role: 'admin', hiddenFields: [] };

export type ViewablePerson = Omit<PersonRow, 'churchId' | 'stamp' | 'updatedAt' | keyof Privacy> &
  Partial<Privacy> & { updatedAt: Date | string };

export function photoUrl(photoId: string | null): string | null {
  return photoId && `/photos/${photoId}`;
}

/** The only way a person leaves the server. Ages are for admins, so members never get the year. */
export function viewPerson(row: ViewablePerson, viewpoint: Viewpoint): Person {
  const person: Person = {
    id: row.id,
    firstName: row.firstName,
    lastName: row.lastName,
    photoUrl: photoUrl(row.photoId),
    familyId: row.familyId,
    status: row.status,
    updatedAt: typeof row.updatedAt === 'string' ? row.updatedAt : row.updatedAt.toISOString(),
    version: row.version,
  };
  const hidden: readonly PersonField[] = viewpoint.hiddenFields;
  const details: Partial<Record<PersonField, string | null>> = person;
  for (const field of personDetailFields) if (!hidden.includes(field)) details[field] = row[field];
  if (person.birthday && viewpoint.role !== 'admin') person.birthday = withoutYear(person.birthday);
  if (viewpoint.role === 'admin') {
    person.privateFields = row.privateFields;
    person.unlisted = row.unlisted;
  }
  return person;
}

export function viewFamily(row: Pick<FamilyRow, 'id' | 'name' | 'photoId'>): Family {
  return { id: row.id, name: row.name, photoUrl: photoUrl(row.photoId) };
}
