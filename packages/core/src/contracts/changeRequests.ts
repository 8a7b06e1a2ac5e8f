import { z } from 'zod';
import { hasYear, isCalendarDate, withoutYear } from '../calendar';
import { problem } from '../problems';
import { personDetails, type PersonDetails } from '../personFields';
import type { Endpoints } from './endpoint';
import { versionField } from './fields';
import { changeRequestSchema } from './me';

export const MAX_PHOTO_MEGABYTES = 5;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
/** The longest side of a stored photo, in pixels. */
export const PHOTO_SIDE = 1024;

export const personChanges = personDetails.partial().extend({
  /** `null` removes the year, which a birthday sent without one would keep. */
  birthYear: z.null().optional(),
});
export type PersonChanges = z.infer<typeof personChanges>;

export const newChangeRequest = z.strictObject({
  changes: personChanges,
  baseVersion: versionField,
});
export type NewChangeRequest = z.infer<typeof newChangeRequest>;

/** A file in a multipart form. */
export const photoField = z
  .custom<Uint8Array>((part) => part instanceof Uint8Array, problem('required'))
  .meta({ type: 'string', format: 'binary' });

/** A multipart form holds text, so its other values come as JSON. */
function fromJson(part: unknown): unknown {
  try {
    return typeof part === 'string' ? JSON.parse(part) : part;
  } catch {
    return part;
  }
}

export const newPhotoRequest = z.strictObject({
  photo: photoField.optional(),
  familyPhoto: photoField.optional(),
  changes: z.preprocess(fromJson, personChanges).optional(),
  /** The person's current version, if left out. */
  baseVersion: z.preprocess(fromJson, versionField).optional(),
});
export type NewPhotoRequest = z.infer<typeof newPhotoRequest>;

export const photoQuery = z.object({ size: z.enum(['thumbnail', 'full']).default('full') });

/**
 * The values that `changes` would leave in a record. A birthday without a year keeps the stored
 * year, unless that year had no such day.
 */
export function valuesAfter(
  { birthYear, ...changes }: PersonChanges,
  current: Pick<PersonDetails, 'birthday'>,
): Partial<PersonDetails> {
  const { birthday = current.birthday } = changes;
  if (birthday && birthYear === null) return { ...changes, birthday: withoutYear(birthday) };
  if (
    !changes.birthday ||
    hasYear(changes.birthday) ||
    !current.birthday ||
    !hasYear(current.birthday)
  )
    return changes;
  const dated = current.birthday.slice(0, 4) + changes.birthday.slice(1);
  return isCalendarDate(dated) ? { ...changes, birthday: dated } : changes;
}

export const changeRequestEndpoints = {
  'POST /change-requests': {
    body: newChangeRequest,
    isRepeatable: true,
    reply: changeRequestSchema,
  },
  // The id may also be the `Idempotency-Key`, which is all that a sender knows if the reply was lost.
  'DELETE /change-requests/:id': {},
  'POST /photos': { form: newPhotoRequest, isRepeatable: true, reply: changeRequestSchema },
  'GET /photos/:id': { query: photoQuery, file: 'image/jpeg' },
} satisfies Endpoints;
