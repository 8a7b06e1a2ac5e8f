import {
  IMPORT_LIMITS,
  type ImportCommitRequest,
  type ImportCounts,
  type ImportPreview,
  type ImportPreviewRequest,
  type LatestImport,
  type UndoneImport,
} from '@church-directory/core';
import { t } from 'i18next';
import type { PickedFile } from '@/platform/csvFiles';
import { ApiError } from './ApiError';
import { call } from './client';

export type ImportOptions = Omit<ImportPreviewRequest, 'file'>;

export async function previewImport(
  file: PickedFile,
  options: ImportOptions,
): Promise<ImportPreview> {
  if (file.size > IMPORT_LIMITS.bytes)
    throw new ApiError(413, { code: 'csv_too_large', message: t('csv.tooLarge') });
  const form = new FormData();
  form.append('file', file.part);
  for (const [name, value] of Object.entries<unknown>(options))
    if (value !== undefined)
      form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  return call('POST /admin/import/preview', { body: form, skipSync: true });
}

/** An import is committed once and undone once, so its id serves as the key that lets Retry get the result. */
export function commitImport(request: ImportCommitRequest): Promise<ImportCounts> {
  return call('POST /admin/import/commit', { body: request, idempotencyKey: request.id });
}

export function undoImport(id: string): Promise<UndoneImport> {
  return call('POST /admin/import/undo', { body: { id }, idempotencyKey: id });
}

export async function fetchLatestImport(): Promise<LatestImport | null> {
  return (await call('GET /admin/import/latest')).latest;
}

/** As bytes: read as text, the file would lose its byte-order mark. */
export function fetchExport(): Promise<ArrayBuffer> {
  return call('GET /admin/export.csv', { responseType: 'arraybuffer' });
}
