import { z } from 'zod';
import { shownDetails } from '../personFields';
import { privacySchema } from '../privacy';

export const roles = ['member', 'admin'] as const;
export type Role = (typeof roles)[number];

export const relationKinds = ['spouse', 'parent', 'child', 'sibling', 'other'] as const;
export type RelationKind = (typeof relationKinds)[number];

export const groupTypes = ['small_group', 'ministry', 'committee', 'team'] as const;
export type GroupType = (typeof groupTypes)[number];

export const personSchema = z.object({
  id: z.string(),
  ...shownDetails.shape,
  // Only for admins and whoever may set them.
  ...privacySchema.partial().shape,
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
