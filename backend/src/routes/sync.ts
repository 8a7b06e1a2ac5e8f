import { memberOf } from '../plugins/access';
import { syncFor } from '../services/directory/sync';
import { uncheckedReply, type Routes } from './routes';

export const syncRoutes: Routes = (route, context) => {
  route(
    'GET /sync',
    async (request) => {
      const { shared, own } = await syncFor(context, memberOf(request), request.query.since);
      return { ...shared, ...own };
    },
    uncheckedReply,
  );
};
