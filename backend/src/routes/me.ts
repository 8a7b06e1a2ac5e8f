import { meReply } from '@church-directory/core';
import { callerOf } from '../plugins/access';
import { describeCaller } from '../services/accounts/me';
import type { Routes } from './routes';

export const meRoutes: Routes = (api, context) => {
  api.get('/me', { schema: { response: { 200: meReply } } }, (request) =>
    describeCaller(context, callerOf(request)),
  );
};
