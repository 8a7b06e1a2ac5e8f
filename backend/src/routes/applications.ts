import { applicationSchema, idempotencyHeaders, newApplication } from '@church-directory/core';
import { callerOf } from '../plugins/access';
import { applyToJoin } from '../services/requests/applications';
import type { Routes } from './routes';

export const applicationRoutes: Routes = (api, context) => {
  api.post(
    '/applications',
    {
      schema: {
        headers: idempotencyHeaders,
        body: newApplication,
        response: { 200: applicationSchema },
      },
    },
    (request) =>
      applyToJoin(context, callerOf(request), request.body, request.headers['idempotency-key']),
  );
};
