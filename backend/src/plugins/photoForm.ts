import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '@church-directory/core';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const limits = { fileSize: MAX_PHOTO_BYTES, files: 2, fields: 4, fieldSize: 16_384 };
const MAX_FORM_BYTES = limits.files * limits.fileSize + 100_000;

const tooLarge = () =>
  new Refusal('photo_too_large', { values: { megabytes: MAX_PHOTO_MEGABYTES } });

/** A `preValidation` hook that makes a multipart form the body. Its files meet `photoField`. */
export async function readPhotoForm(request: FastifyRequest): Promise<void> {
  // The parser would read an oversized file to its end before refusing it.
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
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
}
