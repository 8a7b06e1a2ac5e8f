import { memberOf } from '../../plugins/access';
import { readLog } from '../../services/church/actionLog';
import type { Routes } from '../routes';

export const logRoutes: Routes = (route, context) => {
  route('GET /admin/log', (request) => readLog(context, memberOf(request), request.query));
};
