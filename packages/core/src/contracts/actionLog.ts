import { z } from 'zod';
import { announcementSchema } from './announcements';
import type { Endpoints } from './endpoint';
import { clearable, dateField, idField } from './fields';

export const logActions = [
  'create',
  'update',
  'delete',
  'archive',
  'restore',
  'erase',
  'approve',
  'reject',
  'mark_stale',
  'sign_out',
  'send',
  'import',
  'export',
  'undo_import',
  'print',
  'accept',
] as const;
export type LogAction = (typeof logActions)[number];

export const logEntities = [
  'person',
  'family',
  'relation',
  'milestone',
  'group',
  'groupMember',
  'visibility',
  'user',
  'invitation',
  'church',
  'application',
  'changeRequest',
  'deletionRequest',
  'announcement',
  'directory',
] as const;
export type LogEntity = (typeof logEntities)[number];

/** Values by field. Other records are named in words (`family: "Ruiz"`), for the log's reader. */
export const loggedValues = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.null()]),
);
export type LoggedValues = z.infer<typeof loggedValues>;

/** A moment on the church's clock, as `YYYY-MM-DDTHH:mm`: some phones lack some time zones. */
export const churchTimeField = z.string();

export const logEntrySchema = z.object({
  id: z.string(),
  /** `null` when the server acted by itself. */
  actorUserId: z.string().nullable(),
  /** The actor's name at the time, else their address. `null` once they are erased. */
  actorName: z.string().nullable(),
  action: z.enum(logActions),
  entity: z.enum(logEntities),
  entityId: z.string(),
  /** What the entity was called then. Erasing someone blanks it, with `before` and `after`. */
  label: z.string().nullable(),
  before: loggedValues.nullable(),
  after: loggedValues.nullable(),
  /** The fields that `before` or `after` lacks because their value named someone who is erased. */
  erasedFields: z.array(z.string()),
  /** For an announcement: what has become of it. */
  deliveryStatus: announcementSchema.shape.deliveryStatus.nullable(),
  at: z.string(),
  churchTime: churchTimeField,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

/** The first and last day to show, by the church's calendar. */
export const logDays = z.object({ from: clearable(dateField), to: clearable(dateField) });

export const logQuery = logDays.extend({
  /** Who acted. */
  userId: idField.optional(),
  /** Whom it concerned: their history. */
  personId: idField.optional(),
  entity: z.enum(logEntities).optional(),
  /** The `next` of the page before. */
  cursor: z
    .string()
    .regex(/^\d{1,13}-\d{1,18}$/)
    .optional(),
});
export type LogQuery = z.infer<typeof logQuery>;

/** Newest first. */
export const logReply = z.object({ entries: z.array(logEntrySchema), next: z.string().nullable() });
export type LogPage = z.infer<typeof logReply>;

/** The fields of `wanted` that differ from `current`, or `null` if none does. */
export function differences<Values extends object>(
  current: Values,
  wanted: Partial<Values>,
): { before: Partial<Values>; after: Partial<Values> } | null {
  const before: Partial<Values> = {};
  const after: Partial<Values> = {};
  for (const field of Object.keys(wanted) as (keyof Values)[]) {
    if (wanted[field] === undefined || wanted[field] === current[field]) continue;
    before[field] = current[field];
    after[field] = wanted[field];
  }
  return Object.keys(after).length > 0 ? { before, after } : null;
}

export const actionLogEndpoints = {
  'GET /admin/log': { query: logQuery, reply: logReply },
} satisfies Endpoints;
