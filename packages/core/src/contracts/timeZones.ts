import { z } from 'zod';
import type { Endpoints } from './endpoint';

/** Its names are in the language of the request. */
const timeZoneSchema = z.object({
  /** As a church stores it: `America/Chicago`. */
  id: z.string(),
  city: z.string(),
  countries: z.array(z.string()),
  /** What people call it: "Central Time". */
  name: z.string(),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

export const timeZoneEndpoints = {
  'GET /time-zones': { reply: z.object({ timeZones: z.array(timeZoneSchema) }) },
} satisfies Endpoints;
