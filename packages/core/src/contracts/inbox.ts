import { z } from 'zod';
import { problem } from '../problems';
import { churchTimeField } from './actionLog';
import { familySchema, personSchema } from './directory';
import { housemateIds } from './editors';
import type { Endpoints } from './endpoint';
import { idField, nameField, textField, versionField } from './fields';
import { applicationSchema, changeRequestSchema, deletionRequestSchema } from './me';

/** When it was sent. */
const churchTime = churchTimeField;

/** Each list is oldest first. */
export const inboxReply = z.object({
  applications: z.array(applicationSchema.extend({ churchTime, email: z.string() })),
  /** With the person and their family as they are now. */
  changeRequests: z.array(
    changeRequestSchema.extend({
      churchTime,
      person: personSchema,
      family: familySchema.nullable(),
      /** The family that a family photo was asked for, and that gets it. */
      photoFamily: familySchema.nullable(),
    }),
  ),
  deletionRequests: z.array(
    deletionRequestSchema.extend({ churchTime, email: z.string(), name: z.string().nullable() }),
  ),
});
export type Inbox = z.infer<typeof inboxReply>;

export const confirmedName = z.strictObject({ firstName: nameField, lastName: nameField });

export const approval = z.strictObject({
  /** For an application: the person to link. Without it, one is created. */
  personId: idField.optional(),
  /** With `personId`: restores them if they are archived, and unlinks their suspended account. */
  restore: z.boolean().optional(),
  /** For an application: the created person's name, in place of the one applied with. */
  ...confirmedName.partial().shape,
  /** For a stale change request: the version of the person that it was checked against. */
  version: versionField.optional(),
  housemateIds,
});
export type Approval = z.infer<typeof approval>;

export const rejection = z.strictObject({ reason: textField(500).min(1, problem('required')) });

export const decisionReply = z.object({
  id: z.string(),
  status: z.enum(['approved', 'rejected', 'done']),
  /** Those whom an approval added or changed. */
  people: z.array(personSchema).optional(),
  /** The family that it gave a photo. */
  family: familySchema.optional(),
});
export type Decision = z.infer<typeof decisionReply>;

export const inboxEndpoints = {
  'GET /admin/inbox': { reply: inboxReply },
  'POST /admin/requests/:id/approve': { body: approval, reply: decisionReply },
  'POST /admin/requests/:id/reject': { body: rejection, reply: decisionReply },
} satisfies Endpoints;
