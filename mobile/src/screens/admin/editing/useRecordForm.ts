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
import { useCreateOnce } from './useCreateOnce';

interface Options<Row, Values, Parsed> {
  /** Without one, the form creates. */
  record: Row | undefined;
  findIn: (copy: LocalCopy) => Row | undefined;
  schema: z.ZodType<Parsed, Values>;
  valuesOf: (record: Row | undefined) => Values;
  moreProblems?: (values: Parsed) => Problems;
  /** Whether to go on with what is new about the record: all of it, or the fields that changed. */
  confirm?: (values: Parsed, changes: Partial<Parsed>) => Promise<boolean>;
  create: (values: Parsed, idempotencyKey: string) => Promise<Row>;
  onCreated: (record: Row) => void;
  /** `base` is the record that the changes were made to. With `null`, the admin backed out. */
  save: (changes: Partial<Parsed>, base: Row) => Promise<Row | null>;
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
  confirm = () => Promise.resolve(true),
  create,
  onCreated,
  save,
  ...rules
}: Options<Row, Values, Parsed>): RecordForm<Values, Parsed> {
  const { t } = useTranslation();
  const [base, setBase] = useState(record);
  const [conflict, setConflict] = useState<Partial<Values> | null>(null);
  const creation = useCreateOnce<Parsed>();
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

  async function add(parsed: Parsed): Promise<void> {
    // By now a sync may have brought an earlier try's record, which is no duplicate.
    const isRetry = creation.unanswered().length > 0;
    if (!isRetry && !(await confirm(parsed, parsed))) return;
    const created = await creation.send(parsed, {
      create: (key) => create(parsed, key),
      amend: async (changes, record) => (await save(changes, record)) ?? record,
    });
    onCreated(created);
  }

  async function onSubmit(parsed: Parsed): Promise<void> {
    if (!base) return add(parsed);
    setConflict(null);
    const sent = { ...form.fields.getValues() };
    const typed = typedSince(valuesOf(base));
    const changes = Object.fromEntries(
      Object.entries(parsed).filter(([name]) => name in typed),
    ) as Partial<Parsed>;
    if (!(await confirm(parsed, changes))) return;
    try {
      const saved = await save(changes, base);
      if (!saved) return;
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
    const isUnanswered = failure instanceof ApiError && failure.status === 0;
    if (failure || conflict)
      toast(t(isUnanswered ? 'editors.unanswered' : 'editors.notSaved'), 'warning');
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
