import { fieldVisibilitySchema, visibilityReply } from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { listVisibility, setVisibility } from '../../services/church/visibility';
import type { Routes } from '../routes';

export const visibilityRoutes: Routes = (api, context) => {
  api.get('/visibility', { schema: { response: { 200: visibilityReply } } }, async (request) => ({
    visibility: await listVisibility(context, memberOf(request)),
  }));

  api.put(
    '/visibility',
    { schema: { body: fieldVisibilitySchema, response: { 200: fieldVisibilitySchema } } },
    (request) => setVisibility(context, memberOf(request), request.body),
  );
};
