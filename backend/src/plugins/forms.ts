import { IMPORT_LIMITS, MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@church-directory/core';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** A `preValidation` hook that makes a multipart form the body, for its schema to check. */
function formReader(
  limits: { files: number; fileSize: number; fields: number; fieldSize: number },
  tooLarge: () => Refusal,
): (request: FastifyRequest) => Promise<void> {
  const mostBytes = limits.files * limits.fileSize + limits.fields * limits.fieldSize;
  return async (request) => {
    // The parser would read an oversized file to its end before refusing it.
    if (Number(request.headers['content-length']) > mostBytes) throw tooLarge();
    const parts = new Map<string, unknown>();
    try {
      for await (const part of request.parts({ limits }))
        parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    } catch (cause) {
      throw cause instanceof request.server.multipartErrors.RequestFileTooLargeError
        ? tooLarge()
        : new Refusal('unreadable', { cause });
    }
    request.body = Object.fromEntries(parts);
  };
}

export const readPhotoForm = formReader(
  { files: 2, fileSize: MAX_PHOTO_BYTES, fields: 4, fieldSize: 16_384 },
  () => new Refusal('photo_too_large', { values: { megabytes: MAX_PHOTO_MEGABYTES } }),
);

export const readCsvForm = formReader(
  { files: 1, fileSize: IMPORT_LIMITS.bytes, fields: 8, fieldSize: 65_536 },
  () => new Refusal('csv_too_large'),
);
