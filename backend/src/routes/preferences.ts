import { memberOf } from '../plugins/access';
import { changePreferences } from '../services/accounts/preferences';
import type { Routes } from './routes';

export const preferenceRoutes: Routes = (route, context) => {
  route('PATCH /me', (request) => changePreferences(context, memberOf(request), request.body));
};
