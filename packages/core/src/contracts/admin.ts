import { z } from 'zod';
import { hideableFields } from '../personFields';
import { roles } from './directory';
import type { Endpoints } from './endpoint';
import { idField } from './fields';
import { churchDetails } from './signIn';
import { churchSchema } from './user';

const accountStatus = z.enum(['active', 'suspended']);

/** A user as their church's admins see them. The name is their person's. */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  personId: z.string().nullable(),
  role: z.enum(roles),
  status: accountStatus,
  /** The address that an admin has let the account move to, until it is confirmed. */
  newEmail: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountsReply = z.object({ users: z.array(accountSchema) });

export const accountChange = z.strictObject({
  role: z.enum(roles).optional(),
  status: accountStatus.optional(),
  /** `null` unlinks. */
  personId: idField.nullable().optional(),
});
export type AccountChange = z.infer<typeof accountChange>;

export const fieldVisibilitySchema = z.strictObject({
  field: z.enum(hideableFields),
  role: z.enum(roles),
  visible: z.boolean(),
});
export type FieldVisibility = z.infer<typeof fieldVisibilitySchema>;

/** Every field for every role. */
export const visibilityReply = z.object({ visibility: z.array(fieldVisibilitySchema) });

export const churchChange = churchDetails.partial().strict();
export type ChurchChange = z.infer<typeof churchChange>;

export const dashboardReply = z.object({
  activeMembers: z.number(),
  /** Applications, change requests and deletion requests that await a decision. */
  pendingItems: z.number(),
  groupCount: z.number(),
  /** Active people by the month of their `joinDate`: twelve months, the church's current one last. */
  newMembers: z.array(z.object({ month: z.string(), count: z.number() })),
  /** When the server's last good backup was made, or null if there is none on record. */
  lastBackupAt: z.iso.datetime().nullable(),
});
export type Dashboard = z.infer<typeof dashboardReply>;

export const adminEndpoints = {
  'GET /admin/users': { reply: accountsReply },
  'PATCH /admin/users/:id': { body: accountChange, reply: accountSchema },
  'DELETE /admin/users/:id/sessions': {},
  'GET /admin/visibility': { reply: visibilityReply },
  'PUT /admin/visibility': { body: fieldVisibilitySchema, reply: fieldVisibilitySchema },
  'PATCH /admin/church': { body: churchChange, reply: churchSchema },
  'POST /admin/church/join-code': { reply: churchSchema },
  'GET /admin/dashboard': { reply: dashboardReply },
} satisfies Endpoints;
