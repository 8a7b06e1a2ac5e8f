import { memberOf } from '../../plugins/access';
import { invite, listInvitations, withdrawInvitation } from '../../services/invitations/inviting';
import type { Routes } from '../routes';

export const invitationRoutes: Routes = (route, context) => {
  route('GET /admin/invitations', (request) => listInvitations(context, memberOf(request)));

  route('POST /admin/invitations', (request) =>
    invite(context, memberOf(request), request.body.personIds),
  );

  route('DELETE /admin/invitations/:personId', (request) =>
    withdrawInvitation(context, memberOf(request), request.params.personId),
  );
};
