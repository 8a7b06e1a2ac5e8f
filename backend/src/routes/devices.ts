import { deviceRegistration } from '@church-directory/core';
import { memberOf } from '../plugins/access';
import { registerDevice } from '../services/accounts/devices';
import type { Routes } from './routes';

export const deviceRoutes: Routes = (api, context) => {
  api.post('/devices', { schema: { body: deviceRegistration } }, async (request, reply) => {
    await registerDevice(context, memberOf(request), request.body);
    return reply.status(204).send();
  });
};
