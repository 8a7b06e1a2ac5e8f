import { z } from 'zod';
import { problem } from '../problems';
import type { Endpoints } from './endpoint';
import { idField, lineField, textField } from './fields';

export const ANNOUNCEMENT_LIMITS = { title: 80, body: 500 };

export const announcementDraft = z.strictObject({
  title: lineField(ANNOUNCEMENT_LIMITS.title),
  body: textField(ANNOUNCEMENT_LIMITS.body).min(1, problem('required')),
  /** Everyone, when there is none. */
  groupId: idField.nullable().optional(),
});
export type AnnouncementDraft = z.infer<typeof announcementDraft>;

const reach = {
  /** Active users, who each get a notice. */
  recipients: z.number(),
  /** People of the audience who get nothing, as they have no user or a suspended one. */
  withoutAccount: z.number(),
  suspended: z.number(),
};

export const announcementSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  sentBy: z.string().nullable(),
  sentAt: z.string(),
  deliveryStatus: z.enum(['queued', 'sent', 'failed']),
  failureReason: z.enum(['no_recipients', 'group_removed']).nullable(),
  ...reach,
  /** Its e-mails that have not gone out yet, and those that were given up. */
  mail: z.object({ waiting: z.number(), failed: z.number() }),
});
export type Announcement = z.infer<typeof announcementSchema>;

/** Why waiting mail is not going out. `budget` is our own daily limit, `quota` the mail server's. */
export const mailHoldUp = z.enum(['unavailable', 'quota', 'budget']);
export type MailHoldUp = z.infer<typeof mailHoldUp>;

export const announcementsReply = z.object({
  /** The latest ones, newest first. */
  announcements: z.array(announcementSchema),
  mailIsSetUp: z.boolean(),
  mailHoldUp: mailHoldUp.nullable(),
});
export type AnnouncementsReply = z.infer<typeof announcementsReply>;

export const reachQuery = z.object({ groupId: idField.optional() });
export const reachReply = z.object(reach);
export type Reach = z.infer<typeof reachReply>;

export const announcementEndpoints = {
  'GET /admin/announcements': { reply: announcementsReply },
  'GET /admin/announcements/reach': { query: reachQuery, reply: reachReply },
  'POST /admin/announcements': {
    body: announcementDraft,
    isRepeatable: true,
    reply: announcementSchema,
  },
} satisfies Endpoints;
