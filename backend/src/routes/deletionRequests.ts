import { deletionRequestSchema } from '@church-directory/core';
import { callerOf } from '../plugins/access';
import { requestDeletion } from '../services/requests/deletionRequests';
import type { Routes } from './routes';

export const deletionRequestRoutes: Routes = (api, context) => {
  api.post(
    '/deletion-requests',
    { schema: { response: { 200: deletionRequestSchema } } },
    (request) => requestDeletion(context, callerOf(request)),
  );
};
