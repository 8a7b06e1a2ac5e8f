import { z } from 'zod';
import type { CalendarDate } from '../calendar';
import { problem, type Problems } from '../problems';
import { photoField } from './changeRequests';
import { groupTypes, personDetails, personSchema, relationKinds } from './directory';
import { dateField, idField, lineField, nameField, textField, versionField } from './fields';

export const newPerson = personDetails.extend({ familyId: idField.nullable().optional() });
export type NewPerson = z.infer<typeof newPerson>;

export const personEdit = newPerson.partial().extend({ version: versionField });
export type PersonEdit = z.infer<typeof personEdit>;

export const archiveOptions = z.strictObject({ clearSpouseAnniversary: z.boolean().optional() });
export type ArchiveOptions = z.infer<typeof archiveOptions>;

export const restoreReply = z.object({
  person: personSchema,
  /** Restoring lifts no suspension, since it may have had another cause. That is the admin's call. */
  suspendedUser: z.object({ id: z.string(), email: z.string() }).nullable(),
});
export type RestoreReply = z.infer<typeof restoreReply>;

/** A record that belongs to a person, or a person within a family or group. */
export const withPersonParams = z.object({ id: idField, personId: idField });
export const milestoneParams = z.object({ id: idField, milestoneId: idField });

export const photoUpload = z.strictObject({ photo: photoField });

export const relationDetails = z.strictObject({ kind: z.enum(relationKinds, problem('required')) });
export type RelationDetails = z.infer<typeof relationDetails>;

export const milestoneDetails = z.strictObject({ label: lineField(60), date: dateField });
export type MilestoneDetails = z.infer<typeof milestoneDetails>;

export function milestoneProblems({ date }: MilestoneDetails, today: CalendarDate): Problems {
  return date > today ? { date: 'future' } : {};
}

/**
 * Families and groups have no version. An edit may give in `was` the values it started from, and is
 * refused if that would overwrite what someone else has written since.
 */
const formerText = z.string().optional();

export const familyDetails = z.strictObject({ name: nameField });

/** `personId` is its first member. */
export const newFamily = familyDetails.extend({ personId: idField.optional() });
export type NewFamily = z.infer<typeof newFamily>;

export const familyEdit = familyDetails
  .partial()
  .extend({ was: z.object({ name: formerText }).optional() });
export type FamilyEdit = z.infer<typeof familyEdit>;

export const groupDetails = z.strictObject({
  name: nameField,
  type: z.enum(groupTypes, problem('required')),
  description: textField(500).optional(),
});
export type GroupDetails = z.infer<typeof groupDetails>;

export const groupEdit = groupDetails.partial().extend({
  was: z.object({ name: formerText, type: formerText, description: formerText }).optional(),
});
export type GroupEdit = z.infer<typeof groupEdit>;

/** Without `isLeader`, someone new is a plain member and someone already in the group stays as they are. */
export const membershipDetails = z.strictObject({ isLeader: z.boolean().optional() });
export type MembershipDetails = z.infer<typeof membershipDetails>;
