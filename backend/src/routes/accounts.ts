import { callerOf, memberOf } from '../plugins/access';
import { moveOwnAccount } from '../services/accounts/moving';
import { acceptInvitation, offersTo } from '../services/invitations/accepting';
import type { Routes } from './routes';
import { signInLimit } from './signIn';

export const invitationOfferRoutes: Routes = (route, context) => {
  route('GET /invitations', async (request) => ({
    offers: await offersTo(context, callerOf(request)),
  }));

  route('POST /invitations/:personId/accept', (request) =>
    acceptInvitation(context, callerOf(request), request.params.personId),
  );
};

export const ownEmailRoutes: Routes = (route, context) => {
  route(
    'PUT /me/email',
    (request) => moveOwnAccount(context, memberOf(request), request.body),
    signInLimit,
  );
};
