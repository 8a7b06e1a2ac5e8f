import {
  IMPORT_LIMITS,
  importCommitRequest,
  importCounts,
  importPreview,
  importPreviewRequest,
} from '@church-directory/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { memberOf } from '../../plugins/access';
import { languageOf } from '../../plugins/language';
import { Refusal } from '../../refusal';
import { commitImport } from '../../services/csv/commit';
import { exportPeople } from '../../services/csv/export';
import { previewImport } from '../../services/csv/preview';
import type { Routes } from '../routes';

/** Makes the form's parts the body, for the schema to check. */
async function readForm(request: FastifyRequest): Promise<void> {
  const limits = { fileSize: IMPORT_LIMITS.bytes, files: 1, fields: 4, fieldSize: 16_384 };
  const parts: [string, unknown][] = [];
  try {
    for await (const part of request.parts({ limits }))
      parts.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw new Refusal(error instanceof RequestFileTooLargeError ? 'csv_too_large' : 'unreadable');
  }
  request.body = Object.fromEntries(parts);
}

export const csvRoutes: Routes = (api, context) => {
  api.post(
    '/import/preview',
    {
      preValidation: readForm,
      schema: {
        consumes: ['multipart/form-data'],
        body: importPreviewRequest,
        response: { 200: importPreview },
      },
      // The service names every field it sends; checking 5,000 rows again would only cost time.
      serializerCompiler: () => (reply) => JSON.stringify(reply),
    },
    (request) => previewImport(context, memberOf(request), request.body, languageOf(request)),
  );

  api.post(
    '/import/commit',
    { schema: { body: importCommitRequest, response: { 200: importCounts } } },
    (request) => commitImport(context, memberOf(request), request.body),
  );

  api.get(
    '/export.csv',
    { exposeHeadRoute: false, schema: { produces: ['text/csv'], response: { 200: z.string() } } },
    async (request, reply) => {
      const { csv, date } = await exportPeople(context, memberOf(request));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="directory-${date}.csv"`)
        .send(csv);
    },
  );
};
