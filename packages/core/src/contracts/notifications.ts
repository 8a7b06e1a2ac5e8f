import { z } from 'zod';
import { idField } from './fields';
import { preferencesSchema } from './user';

export const followParams = z.object({ personId: idField });

export const preferenceChanges = preferencesSchema.partial().strict();
export type PreferenceChanges = z.infer<typeof preferenceChanges>;

export const deviceRegistration = z.strictObject({
  /** Apple's device token on iOS. Elsewhere a token needs a vendor, so it is a random installation id. */
  token: z.string().regex(/^[\w-]{16,200}$/),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceRegistration = z.infer<typeof deviceRegistration>;
