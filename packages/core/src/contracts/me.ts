import { z } from 'zod';
import { privacySchema } from '../privacy';
import { familySchema, personSchema } from './directory';
import type { Endpoints } from './endpoint';
import { churchSchema, userSchema } from './user';

const decision = {
  reason: z.string().nullable(),
  createdAt: z.string(),
  decidedBy: z.string().nullable(),
  decidedAt: z.string().nullable(),
};

export const applicationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  phone: z.string(),
  message: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected']),
  ...decision,
});
export type Application = z.infer<typeof applicationSchema>;

export const changeRequestSchema = z.object({
  id: z.string(),
  personId: z.string(),
  requestedBy: z.string(),
  /** New values by field: a person's details, `birthYear`, `photoUrl` and `familyPhotoUrl`. */
  changes: z.record(z.string(), z.string().nullable()),
  baseVersion: z.number(),
  /** The family that `familyPhotoUrl` was asked for, while it exists. */
  familyId: z.string().nullable(),
  /** A stale request still awaits its decision. */
  status: z.enum(['pending', 'approved', 'rejected', 'stale']),
  ...decision,
});
export type ChangeRequest = z.infer<typeof changeRequestSchema>;

export const deletionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  status: z.enum(['open', 'done']),
  createdAt: z.string(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const privacyReply = privacySchema.extend({
  /** The person as other members get them, if they do. */
  shown: personSchema.nullable(),
});
export type PrivacyReply = z.infer<typeof privacyReply>;

export const meReply = z.object({
  user: userSchema,
  church: churchSchema.nullable(),
  /** With every field, hidden ones too, so devices hold it in memory only. */
  person: personSchema.nullable(),
  /** Here too, since a sync leaves it out when all its people are unlisted. */
  family: familySchema.nullable(),
  /** Those whose privacy the user sets as their parent. */
  children: z.array(personSchema.pick({ id: true, firstName: true, lastName: true })),
  /** The latest one. */
  application: applicationSchema.extend({ churchName: z.string() }).nullable(),
  pendingRequest: changeRequestSchema.nullable(),
  lastDecidedRequest: changeRequestSchema.nullable(),
  deletionRequest: deletionRequestSchema.nullable(),
});
export type Me = z.infer<typeof meReply>;

export const meEndpoints = {
  'GET /me': { reply: meReply },
  'POST /deletion-requests': { reply: deletionRequestSchema },
  'DELETE /deletion-requests': {},
  'GET /privacy/:personId': { reply: privacyReply },
  'PUT /privacy/:personId': { body: privacySchema.strict(), reply: privacyReply },
} satisfies Endpoints;
