import {
  IMPORT_LIMITS,
  type ImportCommitRequest,
  type ImportCounts,
  type ImportPreview,
  type ImportPreviewRequest,
} from '@church-directory/core';
import { t } from 'i18next';
import type { PickedFile } from '@/platform/csvFiles';
import { ApiError } from './ApiError';
import { call } from './client';

export type ImportOptions = Omit<ImportPreviewRequest, 'file'>;

export async function previewImport(
  file: PickedFile,
  { mapping, dateOrder, encoding }: ImportOptions,
): Promise<ImportPreview> {
  if (file.size > IMPORT_LIMITS.bytes)
    throw new ApiError(413, { code: 'csv_too_large', message: t('csv.tooLarge') });
  const form = new FormData();
  form.append('file', file.part);
  if (mapping) form.append('mapping', JSON.stringify(mapping));
  if (dateOrder) form.append('dateOrder', dateOrder);
  if (encoding) form.append('encoding', encoding);
  return call('POST /admin/import/preview', { body: form, skipSync: true });
}

export function commitImport(request: ImportCommitRequest): Promise<ImportCounts> {
  return call('POST /admin/import/commit', { body: request });
}

/** As bytes: read as text, the file would lose its byte-order mark. */
export function fetchExport(): Promise<ArrayBuffer> {
  return call('GET /admin/export.csv', { responseType: 'arraybuffer' });
}
