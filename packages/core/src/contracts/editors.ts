import { z } from 'zod';
import type { CalendarDate } from '../calendar';
import { personDetails } from '../personFields';
import { problem, type Problems } from '../problems';
import { photoField } from './changeRequests';
import {
  familySchema,
  groupMemberSchema,
  groupSchema,
  groupTypes,
  milestoneSchema,
  personSchema,
  relationKinds,
} from './directory';
import type { Endpoints } from './endpoint';
import { dateField, idField, lineField, nameField, textField, versionField } from './fields';

export const newPerson = personDetails.extend({ familyId: idField.nullable().optional() });
export type NewPerson = z.infer<typeof newPerson>;

/** With a change of address: the people who shared the old one, and get the new one too. */
export const housemateIds = z.array(idField).max(100).optional();

export const personEdit = newPerson.partial().extend({ version: versionField, housemateIds });
export type PersonEdit = z.infer<typeof personEdit>;

export const archiveOptions = z.strictObject({ clearSpouseAnniversary: z.boolean().optional() });
export type ArchiveOptions = z.infer<typeof archiveOptions>;

export const restoreReply = z.object({
  person: personSchema,
  /** Restoring lifts no suspension, since it may have had another cause. That is the admin's call. */
  suspendedUser: z.object({ id: z.string(), email: z.string() }).nullable(),
});
export type RestoreReply = z.infer<typeof restoreReply>;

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

export const editorEndpoints = {
  'POST /admin/people': { body: newPerson, isRepeatable: true, reply: personSchema },
  'PATCH /admin/people/:id': { body: personEdit, reply: personSchema },
  'DELETE /admin/people/:id': {},
  'POST /admin/people/:id/archive': { body: archiveOptions, reply: personSchema },
  'POST /admin/people/:id/restore': { reply: restoreReply },
  'PUT /admin/people/:id/relations/:personId': { body: relationDetails },
  'DELETE /admin/people/:id/relations/:personId': {},
  'POST /admin/people/:id/milestones': {
    body: milestoneDetails,
    isRepeatable: true,
    reply: milestoneSchema,
  },
  'PUT /admin/people/:id/milestones/:milestoneId': {
    body: milestoneDetails,
    reply: milestoneSchema,
  },
  'DELETE /admin/people/:id/milestones/:milestoneId': {},
  'PUT /admin/people/:id/photo': { form: photoUpload, reply: personSchema },
  'DELETE /admin/people/:id/photo': { reply: personSchema },

  'POST /admin/families': { body: newFamily, isRepeatable: true, reply: familySchema },
  'PATCH /admin/families/:id': { body: familyEdit, reply: familySchema },
  'DELETE /admin/families/:id': {},
  'PUT /admin/families/:id/members/:personId': { reply: personSchema },
  'DELETE /admin/families/:id/members/:personId': { reply: personSchema },
  'PUT /admin/families/:id/photo': { form: photoUpload, reply: familySchema },
  'DELETE /admin/families/:id/photo': { reply: familySchema },

  'POST /admin/groups': { body: groupDetails, isRepeatable: true, reply: groupSchema },
  'PATCH /admin/groups/:id': { body: groupEdit, reply: groupSchema },
  'DELETE /admin/groups/:id': {},
  'PUT /admin/groups/:id/members/:personId': { body: membershipDetails, reply: groupMemberSchema },
  'DELETE /admin/groups/:id/members/:personId': {},
} satisfies Endpoints;
