import { personDetailFields, type Person, type PersonDetails } from '@church-directory/core';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { FormDate, FormText, keypads } from './FormFields';

type Detail = (typeof personDetailFields)[number];

/** A person's details as a form holds them: text, and empty where there is none. */
export function personFormValues(person?: Partial<Person>): Record<Detail, string> {
  return Object.fromEntries(
    personDetailFields.map((field) => [field, person?.[field] ?? '']),
  ) as Record<Detail, string>;
}

const textInputs = {
  firstName: keypads.name,
  lastName: keypads.name,
  email: keypads.email,
  phone: keypads.phone,
  address: { multiline: true },
};

/** The fields of `personDetails`, for an admin's edit and a member's request alike. */
export function PersonFields<Values extends Partial<PersonDetails>, Parsed>({
  form,
  only = personDetailFields,
}: {
  form: SchemaForm<Values, Parsed>;
  only?: readonly Detail[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {only.map((field) => {
        const bound = { form, name: field as Path<Values>, label: t(`common.field.${field}`) };
        return field in textInputs ? (
          <FormText
            key={field}
            {...bound}
            autoComplete="off"
            {...textInputs[field as keyof typeof textInputs]}
          />
        ) : (
          <FormDate
            key={field}
            {...bound}
            hint={field === 'birthday' ? t('common.yearOptional') : undefined}
          />
        );
      })}
    </>
  );
}
