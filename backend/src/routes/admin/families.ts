import { memberOf } from '../../plugins/access';
import { readPhotoForm } from '../../plugins/forms';
import {
  createFamily,
  removeFamily,
  renameFamily,
  setFamilyMember,
} from '../../services/directory/familyEditor';
import { setFamilyPhoto } from '../../services/directory/photoEditor';
import type { Routes } from '../routes';

export const familyRoutes: Routes = (route, context) => {
  route('POST /admin/families', (request) =>
    createFamily(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  route('PATCH /admin/families/:id', (request) =>
    renameFamily(context, memberOf(request), request.params.id, request.body),
  );

  route('DELETE /admin/families/:id', (request) =>
    removeFamily(context, memberOf(request), request.params.id),
  );

  route('PUT /admin/families/:id/members/:personId', (request) =>
    setFamilyMember(context, memberOf(request), request.params, 'join'),
  );

  route('DELETE /admin/families/:id/members/:personId', (request) =>
    setFamilyMember(context, memberOf(request), request.params, 'leave'),
  );

  route(
    'PUT /admin/families/:id/photo',
    (request) => setFamilyPhoto(context, memberOf(request), request.params.id, request.body.photo),
    { preValidation: readPhotoForm },
  );

  route('DELETE /admin/families/:id/photo', (request) =>
    setFamilyPhoto(context, memberOf(request), request.params.id, null),
  );
};
