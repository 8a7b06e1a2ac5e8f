import { memberOf } from '../plugins/access';
import { registerDevice } from '../services/accounts/devices';
import type { Routes } from './routes';

export const deviceRoutes: Routes = (route, context) => {
  route('POST /devices', (request) => registerDevice(context, memberOf(request), request.body));
};
