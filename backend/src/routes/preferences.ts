import { preferenceChanges, preferencesSchema } from '@church-directory/core';
import { memberOf } from '../plugins/access';
import { changePreferences } from '../services/accounts/preferences';
import type { Routes } from './routes';

export const preferenceRoutes: Routes = (api, context) => {
  api.patch(
    '/me',
    { schema: { body: preferenceChanges, response: { 200: preferencesSchema } } },
    (request) => changePreferences(context, memberOf(request), request.body),
  );
};
