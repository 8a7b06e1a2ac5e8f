import { callerOf } from '../plugins/access';
import { describeCaller } from '../services/accounts/me';
import type { Routes } from './routes';

export const meRoutes: Routes = (route, context) => {
  route('GET /me', (request) => describeCaller(context, callerOf(request)));
};
