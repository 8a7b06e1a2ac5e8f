import {
  changeRequestSchema,
  idempotencyHeaders,
  idParams,
  newPhotoRequest,
  photoField,
  photoQuery,
} from '@church-directory/core';
import { memberOf } from '../plugins/access';
import { readPhotoForm } from '../plugins/photoForm';
import { requestChange } from '../services/requests/changeRequests';
import { readPhoto } from '../services/directory/photos';
import type { Routes } from './routes';

export const photoRoutes: Routes = (api, context) => {
  api.post(
    '/photos',
    {
      preValidation: readPhotoForm,
      schema: {
        consumes: ['multipart/form-data'],
        headers: idempotencyHeaders,
        body: newPhotoRequest,
        response: { 200: changeRequestSchema },
      },
    },
    (request) =>
      requestChange(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  api.get(
    '/photos/:id',
    {
      schema: {
        produces: ['image/jpeg'],
        params: idParams,
        querystring: photoQuery,
        response: { 200: photoField },
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      const jpeg = await readPhoto(context, memberOf(request), params.id, query.size);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
};
