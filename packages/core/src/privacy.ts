import { z } from 'zod';
import { calendarDate, dateParts, hasYear, type CalendarDate } from './calendar';
import { hideableFields, type HideableField } from './personFields';

const ADULT_AGE = 18;
const PRIVATE_FOR_CHILDREN: HideableField[] = ['email', 'phone'];

/** What a person keeps from members, beyond what the church hides. */
export const privacySchema = z.object({
  privateFields: z.array(z.enum(hideableFields)),
  unlisted: z.boolean(),
});
export type Privacy = z.infer<typeof privacySchema>;

interface Born {
  birthday?: CalendarDate | null;
}

/** Known to be under 18, which takes a birthday with its year. */
export function isMinor({ birthday }: Born, today: CalendarDate): boolean {
  if (!birthday || !hasYear(birthday)) return false;
  const { year, month, day } = dateParts(birthday);
  return today < calendarDate({ year: Number(year) + ADULT_AGE, month, day });
}

/** Each field once and in the order of a form, so that equal choices are equal lists. */
export function inFieldOrder(fields: readonly HideableField[]): HideableField[] {
  return hideableFields.filter((field) => fields.includes(field));
}

export function startingPrivacy(person: Born, today: CalendarDate): Privacy {
  return {
    privateFields: isMinor(person, today) ? [...PRIVATE_FOR_CHILDREN] : [],
    unlisted: false,
  };
}

/**
 * The private fields once `edit` is saved. Someone whom it first shows to be a child gets a child's
 * start; correcting a known child's birthday keeps what their parents chose.
 */
export function privateFieldsAfter(
  current: Born & Pick<Privacy, 'privateFields'>,
  edit: Born,
  today: CalendarDate,
): HideableField[] {
  return isMinor(edit, today) && !isMinor(current, today)
    ? inFieldOrder([...current.privateFields, ...PRIVATE_FOR_CHILDREN])
    : current.privateFields;
}
