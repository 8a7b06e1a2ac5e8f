import { memberOf } from '../plugins/access';
import { changePreferences } from '../services/accounts/preferences';
import { readPrivacy, setPrivacy } from '../services/privacy/privacySettings';
import type { Routes } from './routes';

export const preferenceRoutes: Routes = (route, context) => {
  route('PATCH /me', (request) => changePreferences(context, memberOf(request), request.body));

  route('GET /privacy/:personId', (request) =>
    readPrivacy(context, memberOf(request), request.params.personId),
  );

  route('PUT /privacy/:personId', (request) =>
    setPrivacy(context, memberOf(request), request.params.personId, request.body),
  );
};
