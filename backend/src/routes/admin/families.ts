import {
  newFamily,
  familyEdit,
  familySchema,
  idempotencyHeaders,
  idParams,
  photoUpload,
  personSchema,
  withPersonParams,
} from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { readPhotoForm } from '../../plugins/photoForm';
import {
  createFamily,
  removeFamily,
  renameFamily,
  setFamilyMember,
} from '../../services/directory/familyEditor';
import { setFamilyPhoto } from '../../services/directory/photoEditor';
import type { Routes } from '../routes';

export const familyRoutes: Routes = (api, context) => {
  const oneFamily = { params: idParams, response: { 200: familySchema } };
  const oneMember = { params: withPersonParams, response: { 200: personSchema } };

  api.post(
    '/families',
    { schema: { headers: idempotencyHeaders, body: newFamily, response: { 200: familySchema } } },
    (request) =>
      createFamily(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  api.patch('/families/:id', { schema: { ...oneFamily, body: familyEdit } }, (request) =>
    renameFamily(context, memberOf(request), request.params.id, request.body),
  );

  api.delete('/families/:id', { schema: { params: idParams } }, async (request, reply) => {
    await removeFamily(context, memberOf(request), request.params.id);
    return reply.status(204).send();
  });

  api.put('/families/:id/members/:personId', { schema: oneMember }, (request) =>
    setFamilyMember(context, memberOf(request), request.params, 'join'),
  );

  api.delete('/families/:id/members/:personId', { schema: oneMember }, (request) =>
    setFamilyMember(context, memberOf(request), request.params, 'leave'),
  );

  api.put(
    '/families/:id/photo',
    {
      preValidation: readPhotoForm,
      schema: { ...oneFamily, consumes: ['multipart/form-data'], body: photoUpload },
    },
    (request) => setFamilyPhoto(context, memberOf(request), request.params.id, request.body.photo),
  );

  api.delete('/families/:id/photo', { schema: oneFamily }, (request) =>
    setFamilyPhoto(context, memberOf(request), request.params.id, null),
  );
};
