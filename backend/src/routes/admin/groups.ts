import {
  groupDetails,
  groupEdit,
  groupMemberSchema,
  groupSchema,
  idempotencyHeaders,
  idParams,
  membershipDetails,
  withPersonParams,
} from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import {
  createGroup,
  editGroup,
  endMembership,
  removeGroup,
  setMembership,
} from '../../services/directory/groupEditor';
import type { Routes } from '../routes';

export const groupRoutes: Routes = (api, context) => {
  api.post(
    '/groups',
    { schema: { headers: idempotencyHeaders, body: groupDetails, response: { 200: groupSchema } } },
    (request) =>
      createGroup(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  api.patch(
    '/groups/:id',
    { schema: { params: idParams, body: groupEdit, response: { 200: groupSchema } } },
    (request) => editGroup(context, memberOf(request), request.params.id, request.body),
  );

  api.delete('/groups/:id', { schema: { params: idParams } }, async (request, reply) => {
    await removeGroup(context, memberOf(request), request.params.id);
    return reply.status(204).send();
  });

  api.put(
    '/groups/:id/members/:personId',
    {
      schema: {
        params: withPersonParams,
        body: membershipDetails,
        response: { 200: groupMemberSchema },
      },
    },
    (request) => {
      const { id: groupId, personId } = request.params;
      return setMembership(context, memberOf(request), { groupId, personId }, request.body);
    },
  );

  api.delete(
    '/groups/:id/members/:personId',
    { schema: { params: withPersonParams } },
    async (request, reply) => {
      const { id: groupId, personId } = request.params;
      await endMembership(context, memberOf(request), { groupId, personId });
      return reply.status(204).send();
    },
  );
};
