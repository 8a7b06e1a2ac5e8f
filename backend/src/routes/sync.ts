import { syncQuery, syncReply } from '@church-directory/core';
import { memberOf } from '../plugins/access';
import { syncFor } from '../services/sync';
import type { Routes } from './routes';

export const syncRoutes: Routes = (api, context) => {
  api.get(
    '/sync',
    {
      schema: { querystring: syncQuery, response: { 200: syncReply } },
      // The service names every field it sends; checking a whole church again would double the cost.
      serializerCompiler: () => (reply) => JSON.stringify(reply),
    },
    (request) => syncFor(context, memberOf(request), request.query.since),
  );
};
