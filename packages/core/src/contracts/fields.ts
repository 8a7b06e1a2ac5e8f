import { z } from 'zod';
import { hasYear, isCalendarDate, isTimeZone } from '../calendar';
import { problem } from '../problems';

// Control characters and half surrogate pairs, which PostgreSQL refuses or no one can see.
const UNSTORABLE = /[^\t\n\r\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]/u;

const storable = z
  .string(problem('required'))
  .trim()
  .refine((text) => !UNSTORABLE.test(text), problem('characters'));

const oneLine = storable.overwrite((text) => text.replace(/\s+/g, ' '));

/** Counts as people and PostgreSQL do: an emoji or a rare Han character is one. */
const fitsIn = (limit: number) => (text: string) =>
  text.length <= 2 * limit && [...text].length <= limit;

export const idField = z.string(problem('required')).regex(/^[\w-]{1,64}$/);
export const momentField = z.iso.datetime({ offset: true });
export const versionField = z.int32(problem('required')).min(0);

export const nameField = oneLine.min(1, problem('required')).refine(fitsIn(50), problem('name'));

/** Required text on one line. */
export function lineField(limit: number): z.ZodString {
  return oneLine.min(1, problem('required')).refine(fitsIn(limit), problem('tooLong'));
}

/** Text that may be empty and may have line breaks. */
export function textField(limit: number): z.ZodString {
  return storable
    .overwrite((text) => text.replace(/\r\n?/g, '\n'))
    .refine(fitsIn(limit), problem('tooLong'));
}

export const emailField = z
  .string(problem('required'))
  .trim()
  .toLowerCase()
  .max(254, { ...problem('email'), abort: true })
  .check(z.email(problem('email')));

export const phoneField = oneLine.refine((text) => {
  const bare = text.replace(/[ .()\-\u2010-\u2015]/g, '');
  return text.length <= 32 && /^\+?\d{7,15}$/.test(bare);
}, problem('phone'));

export const dateField = z
  .string(problem('date'))
  .refine((text) => isCalendarDate(text) && hasYear(text), problem('date'));

export const birthdayField = z
  .string(problem('birthday'))
  .refine(isCalendarDate, problem('birthday'));

export const timeZoneField = z
  .string(problem('timeZone'))
  .trim()
  .refine((name) => /^[A-Za-z][\w+/-]{1,63}$/.test(name) && isTimeZone(name), problem('timeZone'));

/** A field that may be left out (no change), or emptied with `null` or blank text. */
export function clearable(
  field: z.ZodString,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(field.nullable())
    .optional();
}
