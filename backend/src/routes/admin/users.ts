import { accountChange, accountSchema, accountsReply, idParams } from '@church-directory/core';
import { z } from 'zod';
import { memberOf } from '../../plugins/access';
import { changeAccount, listAccounts, signOutEverywhere } from '../../services/accounts/accounts';
import type { Routes } from '../routes';

export const userRoutes: Routes = (api, context) => {
  api.get('/users', { schema: { response: { 200: accountsReply } } }, async (request) => ({
    users: await listAccounts(context, memberOf(request)),
  }));

  api.patch(
    '/users/:id',
    { schema: { params: idParams, body: accountChange, response: { 200: accountSchema } } },
    (request) => changeAccount(context, memberOf(request), request.params.id, request.body),
  );

  api.delete(
    '/users/:id/sessions',
    { schema: { params: idParams, response: { 204: z.undefined() } } },
    async (request, reply) => {
      await signOutEverywhere(context, memberOf(request), request.params.id);
      return reply.status(204).send();
    },
  );
};
