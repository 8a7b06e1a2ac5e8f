import { memberOf } from '../plugins/access';
import { withSharedJson } from '../plugins/sharedJson';
import { syncFor } from '../services/directory/sync';
import type { Routes } from './routes';

export const syncRoutes: Routes = (route, context) => {
  route('GET /sync', async (request, reply) => {
    const { shared, own } = await syncFor(context, memberOf(request), request.query.since);
    return withSharedJson(reply, shared, own);
  });
};
