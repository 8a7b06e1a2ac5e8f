import { z } from 'zod';
import { languages } from '../language';
import { roles } from './directory';

export const preferencesSchema = z.object({
  /** The language of mail and notices. */
  language: z.enum(languages),
  birthdayAlerts: z.boolean(),
  announcementAlerts: z.boolean(),
  announcementEmails: z.boolean(),
  /** Admins only: the daily mail about waiting requests. A copy stored by 0.1.0 lacks it. */
  requestEmails: z.boolean().optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const userSchema = preferencesSchema.extend({
  id: z.string(),
  email: z.string(),
  churchId: z.string().nullable(),
  personId: z.string().nullable(),
  role: z.enum(roles),
  status: z.enum(['applicant', 'active', 'suspended']),
});
export type User = z.infer<typeof userSchema>;

export const churchSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  /** For admins only. */
  joinCode: z.string().optional(),
});
export type Church = z.infer<typeof churchSchema>;
