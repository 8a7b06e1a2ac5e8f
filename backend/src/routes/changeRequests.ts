import { changeRequestSchema, idempotencyHeaders, newChangeRequest } from '@church-directory/core';
import { memberOf } from '../plugins/access';
import { requestChange } from '../services/requests/changeRequests';
import type { Routes } from './routes';

export const changeRequestRoutes: Routes = (api, context) => {
  api.post(
    '/change-requests',
    {
      schema: {
        headers: idempotencyHeaders,
        body: newChangeRequest,
        response: { 200: changeRequestSchema },
      },
    },
    (request) =>
      requestChange(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );
};
