import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { preferencesSchema } from './user';

export const preferenceChanges = preferencesSchema.partial().strict();
export type PreferenceChanges = z.infer<typeof preferenceChanges>;

export const deviceRegistration = z.strictObject({
  /** Apple's device token on iOS. Elsewhere a token needs a vendor, so it is a random installation id. */
  token: z.string().regex(/^[\w-]{16,200}$/),
  platform: z.enum(['ios', 'android', 'web']),
});
export type DeviceRegistration = z.infer<typeof deviceRegistration>;

export const notificationEndpoints = {
  'PATCH /me': { body: preferenceChanges, reply: preferencesSchema },
  'PUT /follows/:personId': {},
  'DELETE /follows/:personId': {},
  'POST /devices': { body: deviceRegistration },
} satisfies Endpoints;
