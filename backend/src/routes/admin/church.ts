import { memberOf } from '../../plugins/access';
import { changeChurch, renewJoinCode } from '../../services/church/churchDetails';
import type { Routes } from '../routes';

export const churchRoutes: Routes = (route, context) => {
  route('PATCH /admin/church', (request) => changeChurch(context, memberOf(request), request.body));

  route('POST /admin/church/join-code', (request) => renewJoinCode(context, memberOf(request)));
};
