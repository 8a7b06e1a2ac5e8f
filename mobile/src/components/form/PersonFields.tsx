import {
  personDetailFields,
  personFields,
  type FieldInput,
  type PersonField,
  type Person,
  type PersonDetails,
} from '@church-directory/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import type { InputProps } from './Field';
import { FormDate, FormText, keypads } from './FormFields';

/** A person's details as a form holds them: text, and empty where there is none. */
export function personFormValues(person?: Partial<Person>): Record<PersonField, string> {
  return Object.fromEntries(
    personDetailFields.map((field) => [field, person?.[field] ?? '']),
  ) as Record<PersonField, string>;
}

const textInputs: Record<Exclude<FieldInput, 'date' | 'birthday'>, InputProps> = {
  name: keypads.name,
  line: {},
  email: keypads.email,
  phone: keypads.phone,
  paragraph: { multiline: true },
};

/** The fields of `personDetails`, for an admin's edit and a member's request alike. */
export function PersonFields<Values extends Partial<PersonDetails>, Parsed>({
  form,
  only = personDetailFields,
  privateFields = [],
  below,
}: {
  form: SchemaForm<Values, Parsed>;
  only?: readonly PersonField[];
  /** Those to mark as kept from members. */
  privateFields?: readonly PersonField[];
  below?: Partial<Record<PersonField, ReactNode>>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {only.map((field) => {
        const { input } = personFields[field];
        const hints: Partial<Record<PersonField, string>> = t('common.fieldHint', {
          returnObjects: true,
        });
        const bound = {
          form,
          name: field as Path<Values>,
          label: t(`common.field.${field}`),
          hint: hints[field],
          isPrivate: privateFields.includes(field),
        };
        return (
          <Fragment key={field}>
            {input === 'date' || input === 'birthday' ? (
              <FormDate {...bound} />
            ) : (
              <FormText {...bound} autoComplete="off" {...textInputs[input]} />
            )}
            {below?.[field]}
          </Fragment>
        );
      })}
    </>
  );
}
