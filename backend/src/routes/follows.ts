import { followParams } from '@church-directory/core';
import { memberOf } from '../plugins/access';
import { follow, unfollow } from '../services/notices/follows';
import type { Routes } from './routes';

export const followRoutes: Routes = (api, context) => {
  const options = { schema: { params: followParams } };

  api.put('/follows/:personId', options, async (request, reply) => {
    await follow(context, memberOf(request), request.params.personId);
    return reply.status(204).send();
  });

  api.delete('/follows/:personId', options, async (request, reply) => {
    await unfollow(context, memberOf(request), request.params.personId);
    return reply.status(204).send();
  });
};
