import { z } from 'zod';
import { hideableFields } from '../personFields';
import {
  familySchema,
  groupMemberSchema,
  groupSchema,
  milestoneSchema,
  personSchema,
  relationSchema,
  roles,
} from './directory';
import type { Endpoints } from './endpoint';
import { momentField } from './fields';
import { preferencesSchema } from './user';

export const NOTICES_KEPT = 100;

export const viewerSchema = z.object({
  userId: z.string(),
  personId: z.string().nullable(),
  role: z.enum(roles),
  hiddenFields: z.array(z.enum(hideableFields)),
  preferences: preferencesSchema,
  church: z.object({
    id: z.string(),
    name: z.string(),
    timeZone: z.string(),
    utcOffsetMinutes: z.number(),
  }),
});
export type Viewer = z.infer<typeof viewerSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(['announcement', 'birthday']),
  title: z.string(),
  body: z.string(),
  personId: z.string().nullable(),
  createdAt: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const syncQuery = z.object({ since: momentField.optional() });

/**
 * Unless `full`, the lists hold what changed after `since`, and each person comes with all of their
 * relations, milestones and group memberships. `viewer` and `follows` are always complete.
 */
export const syncReply = z.object({
  stamp: z.string(),
  full: z.boolean(),
  viewer: viewerSchema,
  people: z.array(personSchema),
  families: z.array(familySchema),
  relations: z.array(relationSchema),
  milestones: z.array(milestoneSchema),
  groups: z.array(groupSchema),
  groupMembers: z.array(groupMemberSchema),
  follows: z.array(z.object({ userId: z.string(), personId: z.string() })),
  /** Newest first. */
  notices: z.array(noticeSchema),
  /** Whether the viewer's change request awaits its decision. Left out when nothing has changed. */
  hasWaitingRequest: z.boolean().optional(),
});
export type SyncReply = z.infer<typeof syncReply>;

export const syncEndpoints = {
  'GET /sync': { query: syncQuery, reply: syncReply },
} satisfies Endpoints;
