import { differences, type LocalCopy, type Problems } from '@church-directory/core';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Path, PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ApiError } from '@/api/ApiError';
import { toast } from '@/components/ui/Toasts';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { syncNow, useSync } from '@/stores/copy/sync';
import { useSendOnce } from '../useSendOnce';

interface Options<Row, Values, Parsed> {
  /** Without one, the form creates. */
  record: Row | undefined;
  findIn: (copy: LocalCopy) => Row | undefined;
  schema: z.ZodType<Parsed, Values>;
  valuesOf: (record: Row | undefined) => Values;
  moreProblems?: (values: Parsed) => Problems;
  create: (values: Parsed, idempotencyKey: string) => Promise<void>;
  /** `base` is the record that the changes were made to. */
  save: (changes: Partial<Parsed>, base: Row) => Promise<Row>;
}

export interface RecordForm<Values extends object, Parsed> extends SchemaForm<Values, Parsed> {
  /** After a save that lost to another admin's: the values that they wrote. */
  conflict: Partial<Values> | null;
}

/**
 * A form that never overwrites what its user has not seen. It sends only what was changed, against
 * the record as it was when typing began. If the server refuses that, what was typed is laid over
 * the newer record, to be checked and saved again.
 */
export function useRecordForm<Row, Values extends object, Parsed extends object>({
  record,
  findIn,
  valuesOf,
  create,
  save,
  ...rules
}: Options<Row, Values, Parsed>): RecordForm<Values, Parsed> {
  const { t } = useTranslation();
  const [base, setBase] = useState(record);
  const [conflict, setConflict] = useState<Partial<Values> | null>(null);
  const sendOnce = useSendOnce();
  const form = useSchemaForm({ ...rules, defaults: valuesOf(base), onSubmit });
  useLeaveGuard(form);

  const typedSince = (values: Values) => differences(values, form.fields.getValues())?.after ?? {};

  function rebase(onto: Row, kept: Partial<Values>) {
    setBase(onto);
    form.fields.reset(valuesOf(onto));
    for (const [name, value] of Object.entries(kept)) {
      form.fields.setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
        shouldDirty: true,
      });
    }
  }

  async function onSubmit(parsed: Parsed): Promise<void> {
    if (!base) return sendOnce((key) => create(parsed, key));
    setConflict(null);
    const sent = { ...form.fields.getValues() };
    const typed = typedSince(valuesOf(base));
    const changes = Object.entries(parsed).filter(([name]) => name in typed);
    try {
      const saved = await save(Object.fromEntries(changes) as Partial<Parsed>, base);
      rebase(saved, typedSince(sent));
      toast(t('common.saved'));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'edited_meanwhile')) throw error;
      await syncNow();
      const { copy } = useSync.getState();
      const latest = (copy && findIn(copy)) ?? base;
      rebase(latest, typedSince(valuesOf(base)));
      setConflict(differences(valuesOf(base), valuesOf(latest))?.after ?? {});
    }
  }

  // Enter saves from any field, and the reason for a failure may then be below the screen's edge.
  const { failure } = form;
  useEffect(() => {
    if (failure || conflict) toast(t('editors.notSaved'), 'warning');
  }, [failure, conflict, t]);

  const followSync = useEffectEvent((copy: LocalCopy) => {
    const latest = findIn(copy);
    if (!latest) return;
    // A new photo or family raises the version too, but touches nothing in this form.
    if (!differences(valuesOf(base), valuesOf(latest))) setBase(latest);
    else if (!form.isDirty && !form.isSubmitting) rebase(latest, {});
  });
  useEffect(
    () =>
      useSync.subscribe(({ copy }, before) => {
        if (copy && copy !== before.copy) followSync(copy);
      }),
    [],
  );

  return { ...form, conflict };
}
