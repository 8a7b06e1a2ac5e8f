import { syncQuery, syncReply } from '@church-directory/core';
import { memberOf } from '../plugins/access';
import { sendSharedJson } from '../plugins/sharedJson';
import { syncFor } from '../services/directory/sync';
import type { Routes } from './routes';

export const syncRoutes: Routes = (api, context) => {
  api.get(
    '/sync',
    { schema: { querystring: syncQuery, response: { 200: syncReply } } },
    async (request, reply) => {
      const { shared, own } = await syncFor(context, memberOf(request), request.query.since);
      // The service names every field it sends; checking a whole church again would double the cost.
      await sendSharedJson(reply, shared, own);
    },
  );
};
