import { memberOf } from '../../plugins/access';
import {
  createGroup,
  editGroup,
  endMembership,
  removeGroup,
  setMembership,
} from '../../services/directory/groupEditor';
import type { Routes } from '../routes';

export const groupRoutes: Routes = (route, context) => {
  route('POST /admin/groups', (request) =>
    createGroup(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  route('PATCH /admin/groups/:id', (request) =>
    editGroup(context, memberOf(request), request.params.id, request.body),
  );

  route('DELETE /admin/groups/:id', (request) =>
    removeGroup(context, memberOf(request), request.params.id),
  );

  route('PUT /admin/groups/:id/members/:personId', (request) =>
    setMembership(
      context,
      memberOf(request),
      { groupId: request.params.id, personId: request.params.personId },
      request.body,
    ),
  );

  route('DELETE /admin/groups/:id/members/:personId', (request) =>
    endMembership(context, memberOf(request), {
      groupId: request.params.id,
      personId: request.params.personId,
    }),
  );
};
