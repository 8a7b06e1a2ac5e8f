import type {
  ColumnMapping,
  ImportChoices,
  ImportCounts,
  ImportPreview,
  ImportRow,
} from '@church-directory/core';
import { useRef, useState } from 'react';
import { ApiError } from '@/api/ApiError';
import { commitImport, previewImport, type ImportOptions } from '@/api/csv';
import { csvFiles, type PickedFile } from '@/platform/csvFiles';

/** A file on its way in. */
export interface Draft {
  step: 'columns' | 'review';
  file: PickedFile;
  options: ImportOptions;
  preview: ImportPreview;
  /** The server's own guess, which keeps the columns in one order while the admin changes them. */
  guess: ColumnMapping;
  choices: ImportChoices;
  /** Set once it is imported. */
  counts?: ImportCounts;
}

export interface ImportFlow {
  draft: Draft | null;
  activity: 'reading' | 'importing' | null;
  /** The last failure, and what to do about it, if anything helps. */
  failure: { error: unknown; retry?: () => void; refresh?: () => void } | null;
  pickFile: () => void;
  /** Reads the file again with these options. */
  reread: (options: ImportOptions) => void;
  change: (changes: Partial<Pick<Draft, 'step' | 'choices'>>) => void;
  commit: () => void;
  reset: () => void;
}

/** An answer carries over to a new preview only if it is asked of the same person, to the same effect. */
function choicesStillOpen({ preview, choices }: Draft, { rows }: ImportPreview): ImportChoices {
  const questionOf = ({ key, action, existing }: ImportRow) =>
    JSON.stringify([key, action, existing]);
  const answered = new Set(preview.rows.filter(({ key }) => choices[key]).map(questionOf));
  const kept: ImportChoices = {};
  for (const row of rows) {
    const choice = choices[row.key];
    if (choice && (choice === 'skip' || answered.has(questionOf(row)))) kept[row.key] = choice;
  }
  return kept;
}

export function useImport(): ImportFlow {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [activity, setActivity] = useState<ImportFlow['activity']>(null);
  const [failure, setFailure] = useState<ImportFlow['failure']>(null);
  const isWorking = useRef(false);

  function attempt(kind: ImportFlow['activity'], work: () => Promise<Draft>): void {
    if (isWorking.current) return;
    isWorking.current = true;
    setActivity(kind);
    setFailure(null);
    work()
      .then(setDraft, (error: unknown) => {
        const refusal = error instanceof ApiError ? error : null;
        const isOutdated = refusal?.code === 'import_stale' || refusal?.code === 'import_expired';
        setFailure({
          error,
          retry: refusal?.isTemporary ? () => attempt(kind, work) : undefined,
          refresh: isOutdated ? () => reread({}) : undefined,
        });
      })
      .finally(() => {
        isWorking.current = false;
        setActivity(null);
      });
  }

  function read(file: PickedFile, options: ImportOptions, step: Draft['step']): void {
    attempt('reading', async () => {
      const preview = await previewImport(file, options);
      if (draft?.file !== file)
        return { step, file, options, preview, guess: preview.mapping, choices: {} };
      return { ...draft, options, preview, choices: choicesStillOpen(draft, preview) };
    });
  }

  function reread(options: ImportOptions): void {
    if (draft) read(draft.file, { ...draft.options, ...options }, draft.step);
  }

  return {
    draft,
    activity,
    failure,
    reread,
    pickFile() {
      csvFiles.pick().then(
        (file) => file && read(file, {}, 'columns'),
        (error: unknown) => setFailure({ error }),
      );
    },
    change(changes) {
      if (!draft || isWorking.current) return;
      setFailure(null);
      setDraft({ ...draft, ...changes });
    },
    commit() {
      if (!draft) return;
      const request = { id: draft.preview.id, choices: draft.choices };
      attempt('importing', async () => ({ ...draft, counts: await commitImport(request) }));
    },
    reset() {
      setFailure(null);
      setDraft(null);
    },
  };
}
