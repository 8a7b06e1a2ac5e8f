import { explainProblems, problemsOf, type Problems } from '@church-directory/core';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/api/ApiError';
import { currentLanguage } from '@/i18n';

export interface SchemaForm<Values extends FieldValues, Parsed = unknown> {
  fields: UseFormReturn<Values, unknown, Parsed>;
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** A failure that belongs to no one field. */
  failure: unknown;
}

interface Options<Values extends FieldValues, Parsed> {
  /** The same schema that the server checks. */
  schema: z.ZodType<Parsed, Values>;
  defaults: NoInfer<Values>;
  /** Rules that need more than the values, such as today's date. */
  moreProblems?: (values: Parsed) => Problems;
  onSubmit: (values: Parsed) => Promise<unknown>;
}

/** A form that keeps what was typed when it fails, and puts each error beside its field. */
export function useSchemaForm<Values extends FieldValues, Parsed>({
  schema,
  defaults,
  moreProblems,
  onSubmit,
}: Options<Values, Parsed>): SchemaForm<Values, Parsed> {
  const [failure, setFailure] = useState<unknown>(null);
  const isSending = useRef(false);
  const fields = useForm<Values, unknown, Parsed>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver(values) {
      const parsed = schema.safeParse(values);
      const problems = parsed.success
        ? (moreProblems?.(parsed.data) ?? {})
        : problemsOf(parsed.error);
      const errors = Object.entries(explainProblems(problems, currentLanguage())).map(
        ([name, message]) => [name, { type: 'schema', message }],
      );
      return parsed.success && errors.length === 0
        ? { values: parsed.data, errors: {} }
        : { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });

  async function send(values: Parsed) {
    setFailure(null);
    try {
      await onSubmit(values);
    } catch (error) {
      const refused = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
        ([name]) => name in defaults,
      );
      for (const [name, message] of refused)
        fields.setError(name as Path<Values>, { message }, { shouldFocus: true });
      if (refused.length === 0) setFailure(error);
    }
  }

  function submit() {
    if (isSending.current) return;
    isSending.current = true;
    void fields
      .handleSubmit(send)()
      .finally(() => (isSending.current = false));
  }

  const { isSubmitting, isDirty } = fields.formState;
  return { fields, submit, isSubmitting, isDirty, failure };
}
