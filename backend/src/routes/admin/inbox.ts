import { approval, decisionReply, idParams, inboxReply, rejection } from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { approveRequest, rejectRequest } from '../../services/requests/decisions';
import { readInbox } from '../../services/requests/inbox';
import type { Routes } from '../routes';

export const inboxRoutes: Routes = (api, context) => {
  api.get('/inbox', { schema: { response: { 200: inboxReply } } }, (request) =>
    readInbox(context, memberOf(request)),
  );

  api.post(
    '/requests/:id/approve',
    { schema: { params: idParams, body: approval, response: { 200: decisionReply } } },
    (request) => approveRequest(context, memberOf(request), request.params.id, request.body),
  );

  api.post(
    '/requests/:id/reject',
    { schema: { params: idParams, body: rejection, response: { 200: decisionReply } } },
    (request) => rejectRequest(context, memberOf(request), request.params.id, request.body.reason),
  );
};
