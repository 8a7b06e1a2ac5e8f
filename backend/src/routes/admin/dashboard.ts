import { dashboardReply } from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { readDashboard } from '../../services/church/dashboard';
import type { Routes } from '../routes';

export const dashboardRoutes: Routes = (api, context) => {
  api.get('/dashboard', { schema: { response: { 200: dashboardReply } } }, (request) =>
    readDashboard(context, memberOf(request)),
  );
};
