import { applicationSchema, idempotencyHeaders, newApplication } from '@church-directory/core';
import { callerOf } from '../plugins/access';
import { applyToJoin } from '../services/applications';
import type { Routes } from './routes';

export const applicationRoutes: Routes = (api, context) => {
  api.post(
    '/applications',
    {
      schema: {
        headers: idempotencyHeaders,
        body: newApplication,
        response: { 201: applicationSchema },
      },
    },
    async (request, reply) => {
      const key = request.headers['idempotency-key'];
      return reply
        .status(201)
        .send(await applyToJoin(context, callerOf(request), request.body, key));
    },
  );
};
