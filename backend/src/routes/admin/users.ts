import { memberOf } from '../../plugins/access';
import { changeAccount, listAccounts, signOutEverywhere } from '../../services/accounts/accounts';
import { setNewEmail } from '../../services/accounts/moving';
import type { Routes } from '../routes';

export const userRoutes: Routes = (route, context) => {
  route('GET /admin/users', async (request) => ({
    users: await listAccounts(context, memberOf(request)),
  }));

  route('PATCH /admin/users/:id', (request) =>
    changeAccount(context, memberOf(request), request.params.id, request.body),
  );

  route('DELETE /admin/users/:id/sessions', (request) =>
    signOutEverywhere(context, memberOf(request), request.params.id),
  );

  route('PUT /admin/users/:id/new-email', (request) =>
    setNewEmail(context, memberOf(request), request.params.id, request.body.email),
  );

  route('DELETE /admin/users/:id/new-email', (request) =>
    setNewEmail(context, memberOf(request), request.params.id, null),
  );
};
