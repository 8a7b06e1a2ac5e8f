import { z } from 'zod';
import { hasYear, type CalendarDate } from './calendar';
import {
  birthdayField,
  clearable,
  dateField,
  emailField,
  lineField,
  nameField,
  phoneField,
  textField,
} from './contracts/fields';
import type { Problems } from './problems';

export type FieldInput = 'name' | 'line' | 'email' | 'phone' | 'paragraph' | 'date' | 'birthday';

interface FieldDefinition {
  rule: z.ZodString;
  /** How a form asks for it. A `birthday` is a date that may lack its year. */
  input: FieldInput;
  isRequired?: true;
  /** The church may hide it from members. */
  isHideable?: true;
  /** A date that must have happened. */
  isPast?: true;
}

/**
 * What a person's record says about them, in the order of a form. Schemas, SQL columns, inputs and
 * CSV columns all follow from this table. Each is a text column of "Person".
 */
export const personFields = {
  firstName: { rule: nameField, input: 'name', isRequired: true },
  lastName: { rule: nameField, input: 'name', isRequired: true },
  otherNames: { rule: lineField(100), input: 'name' },
  email: { rule: emailField, input: 'email', isHideable: true },
  phone: { rule: phoneField, input: 'phone', isHideable: true },
  address: { rule: textField(300), input: 'paragraph', isHideable: true },
  birthday: { rule: birthdayField, input: 'birthday', isHideable: true, isPast: true },
  anniversary: { rule: dateField, input: 'date', isHideable: true },
  baptismDate: { rule: dateField, input: 'date', isHideable: true, isPast: true },
  joinDate: { rule: dateField, input: 'date', isHideable: true, isPast: true },
} as const satisfies Record<string, FieldDefinition>;

export type PersonField = keyof typeof personFields;
type FieldsWith<Traits> = {
  [Field in PersonField]: (typeof personFields)[Field] extends Traits ? Field : never;
}[PersonField];

type RequiredField = FieldsWith<{ isRequired: true }>;
export type HideableField = FieldsWith<{ isHideable: true }>;
export type DateField = FieldsWith<{ input: 'date' | 'birthday' }>;

export const personDetailFields = Object.keys(personFields) as PersonField[];

const definitions: Record<PersonField, FieldDefinition> = personFields;
const fieldsWhere = (holds: (definition: FieldDefinition) => unknown) =>
  personDetailFields.filter((field) => holds(definitions[field]));

export const optionalFields = fieldsWhere(({ isRequired }) => !isRequired);
export const hideableFields = fieldsWhere(({ isHideable }) => isHideable) as HideableField[];
export const dateFields = fieldsWhere(
  ({ input }) => input === 'date' || input === 'birthday',
) as DateField[];
const pastFields = fieldsWhere(({ isPast }) => isPast);

export function isDateField(name: unknown): name is DateField {
  return dateFields.some((field) => field === name);
}

type Shape<Optional> = {
  [Field in PersonField]: Field extends RequiredField ? z.ZodString : Optional;
};

function shapeOf<Optional>(
  ruleOf: (field: FieldDefinition) => z.ZodString,
  optional: (rule: z.ZodString) => Optional,
): Shape<Optional> {
  return Object.fromEntries(
    Object.entries(definitions).map(([name, field]) => [
      name,
      field.isRequired ? ruleOf(field) : optional(ruleOf(field)),
    ]),
  ) as Shape<Optional>;
}

/** The fields as a reply holds them: `null` when empty, and absent when hidden from the viewer. */
export const shownDetails = z.object(
  shapeOf(
    () => z.string(),
    (text) => text.nullable().optional(),
  ),
);

/** The fields as an admin, a member's request or a CSV row gives them. */
export const personDetails = z.strictObject(shapeOf(({ rule }) => rule, clearable));
export type PersonDetails = z.infer<typeof personDetails>;

export function futureDateProblems(details: Partial<PersonDetails>, today: CalendarDate): Problems {
  const problems: Problems = {};
  for (const field of pastFields) {
    const date = details[field];
    if (date && hasYear(date) && date > today) problems[field] = 'future';
  }
  return problems;
}
