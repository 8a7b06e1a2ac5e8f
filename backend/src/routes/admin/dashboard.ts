import { memberOf } from '../../plugins/access';
import { readDashboard } from '../../services/church/dashboard';
import type { Routes } from '../routes';

export const dashboardRoutes: Routes = (route, context) => {
  route('GET /admin/dashboard', (request) => readDashboard(context, memberOf(request)));
};
