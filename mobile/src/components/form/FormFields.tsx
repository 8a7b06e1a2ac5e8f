import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError, messageOf } from '@/api/ApiError';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { useSpokenError } from '@/platform/spokenError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from './DateField';
import { TextField, type FieldLabels, type InputProps } from './Field';

interface Bound<Values extends FieldValues, Parsed> extends Omit<FieldLabels, 'error'> {
  form: SchemaForm<Values, Parsed>;
  name: Path<Values>;
}

/** The right keypad for each kind of text, without a spelling checker that would "mend" it. */
export const keypads = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  exact: { autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, InputProps>;

function useBinding<Values extends FieldValues, Parsed>(
  form: SchemaForm<Values, Parsed>,
  name: Path<Values>,
) {
  const { field, fieldState } = useController({ control: form.fields.control, name });
  const value: unknown = field.value;
  return {
    onChange: field.onChange,
    bound: {
      ref: field.ref,
      value: typeof value === 'string' ? value : '',
      error: fieldState.error?.message,
      onSubmitEditing: form.submit,
    },
  };
}

/** A text field of a form. Enter submits, unless the field takes several lines. */
export function FormText<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> & InputProps): ReactElement {
  const { onChange, bound } = useBinding(form, name);
  return <TextField {...bound} onChangeText={onChange} {...props} />;
}

export function FormDate<Values extends FieldValues, Parsed>({
  form,
  name,
  ...props
}: Bound<Values, Parsed> & Pick<InputProps, 'editable'>): ReactElement {
  const { onChange, bound } = useBinding(form, name);
  return <DateField {...bound} onChange={onChange} {...props} />;
}

/** The form's failure, if any, and its submit button, which reads "Retry" after a passing one. */
export function FormSubmit({
  form,
  label,
}: {
  form: Pick<SchemaForm<FieldValues>, 'submit' | 'isSubmitting' | 'failure'>;
  label: string;
}): ReactElement {
  const { t } = useTranslation();
  const { failure } = form;
  const message = failure ? messageOf(failure) : undefined;
  useSpokenError(message);
  return (
    <>
      {message ? <Banner mood="danger" message={message} /> : null}
      <Button
        label={failure instanceof ApiError && failure.isTemporary ? t('common.retry') : label}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
