import { z } from 'zod';
import { hasYear, type CalendarDate } from '../calendar';
import type { Problems } from '../problems';
import {
  birthdayField,
  clearable,
  dateField,
  emailField,
  nameField,
  phoneField,
  textField,
} from './fields';

export const roles = ['member', 'admin'] as const;
export type Role = (typeof roles)[number];

export const hideableFields = [
  'email',
  'phone',
  'address',
  'birthday',
  'anniversary',
  'baptismDate',
  'joinDate',
] as const;
export type HideableField = (typeof hideableFields)[number];

export const relationKinds = ['spouse', 'parent', 'child', 'sibling', 'other'] as const;
export type RelationKind = (typeof relationKinds)[number];

export const groupTypes = ['small_group', 'ministry', 'committee', 'team'] as const;
export type GroupType = (typeof groupTypes)[number];

/** `null` when empty, and absent when hidden from the viewer. */
const hideable = z.string().nullable().optional();

export const personSchema = z.object({
  id: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  email: hideable,
  phone: hideable,
  address: hideable,
  birthday: hideable,
  anniversary: hideable,
  baptismDate: hideable,
  joinDate: hideable,
  photoUrl: z.string().nullable(),
  familyId: z.string().nullable(),
  status: z.enum(['active', 'archived']),
  updatedAt: z.string(),
  version: z.number(),
});
export type Person = z.infer<typeof personSchema>;

export function photoIdOf(photoUrl: string): string {
  return photoUrl.slice(photoUrl.lastIndexOf('/') + 1);
}

export const familySchema = z.object({
  id: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
});
export type Family = z.infer<typeof familySchema>;

/** `relatedPersonId` is the `kind` of `personId`: with `parent`, the related person is the parent. */
export const relationSchema = z.object({
  personId: z.string(),
  relatedPersonId: z.string(),
  kind: z.enum(relationKinds),
});
export type Relation = z.infer<typeof relationSchema>;

export const milestoneSchema = z.object({
  id: z.string(),
  personId: z.string(),
  label: z.string(),
  date: z.string(),
});
export type Milestone = z.infer<typeof milestoneSchema>;

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(groupTypes),
  description: z.string(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupMemberSchema = z.object({
  groupId: z.string(),
  personId: z.string(),
  isLeader: z.boolean(),
});
export type GroupMember = z.infer<typeof groupMemberSchema>;

/** What a person's record says about them, as an admin, a member's request or a CSV row gives it. */
export const personDetails = z.strictObject({
  firstName: nameField,
  lastName: nameField,
  email: clearable(emailField),
  phone: clearable(phoneField),
  address: clearable(textField(300)),
  birthday: clearable(birthdayField),
  anniversary: clearable(dateField),
  baptismDate: clearable(dateField),
  joinDate: clearable(dateField),
});
export type PersonDetails = z.infer<typeof personDetails>;
export const personDetailFields = ['firstName', 'lastName', ...hideableFields] as const;

/** An anniversary may be a planned one; the other dates must have happened. */
export function futureDateProblems(details: Partial<PersonDetails>, today: CalendarDate): Problems {
  const problems: Problems = {};
  for (const field of ['birthday', 'baptismDate', 'joinDate'] as const) {
    const date = details[field];
    if (date && hasYear(date) && date > today) problems[field] = 'future';
  }
  return problems;
}
