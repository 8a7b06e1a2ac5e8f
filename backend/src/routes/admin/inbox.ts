import { memberOf } from '../../plugins/access';
import { approveRequest, rejectRequest } from '../../services/requests/decisions';
import { readInbox } from '../../services/requests/inbox';
import type { Routes } from '../routes';

export const inboxRoutes: Routes = (route, context) => {
  route('GET /admin/inbox', (request) => readInbox(context, memberOf(request)));

  route('POST /admin/requests/:id/approve', (request) =>
    approveRequest(context, memberOf(request), request.params.id, request.body),
  );

  route('POST /admin/requests/:id/reject', (request) =>
    rejectRequest(context, memberOf(request), request.params.id, request.body.reason),
  );
};
