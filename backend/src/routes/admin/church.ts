import { churchChange, churchSchema } from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { changeChurch, renewJoinCode } from '../../services/church/churchDetails';
import type { Routes } from '../routes';

export const churchRoutes: Routes = (api, context) => {
  const response = { 200: churchSchema };

  api.patch('/church', { schema: { body: churchChange, response } }, (request) =>
    changeChurch(context, memberOf(request), request.body),
  );

  api.post('/church/join-code', { schema: { response } }, (request) =>
    renewJoinCode(context, memberOf(request)),
  );
};
