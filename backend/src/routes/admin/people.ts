import {
  archiveOptions,
  idempotencyHeaders,
  idParams,
  photoUpload,
  milestoneDetails,
  milestoneParams,
  milestoneSchema,
  newPerson,
  personEdit,
  personSchema,
  relationDetails,
  restoreReply,
  withPersonParams,
} from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { readPhotoForm } from '../../plugins/photoForm';
import { addMilestone, removeMilestone } from '../../services/directory/milestones';
import {
  archivePerson,
  createPerson,
  editPerson,
  erasePerson,
  restorePerson,
} from '../../services/directory/peopleEditor';
import { setRelation } from '../../services/directory/relations';
import { setPersonPhoto } from '../../services/directory/photoEditor';
import type { Routes } from '../routes';

export const peopleRoutes: Routes = (api, context) => {
  const onePerson = { params: idParams, response: { 200: personSchema } };

  api.post(
    '/people',
    { schema: { headers: idempotencyHeaders, body: newPerson, response: { 200: personSchema } } },
    (request) =>
      createPerson(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  api.patch('/people/:id', { schema: { ...onePerson, body: personEdit } }, (request) =>
    editPerson(context, memberOf(request), request.params.id, request.body),
  );

  api.delete('/people/:id', { schema: { params: idParams } }, async (request, reply) => {
    await erasePerson(context, memberOf(request), request.params.id);
    return reply.status(204).send();
  });

  api.post('/people/:id/archive', { schema: { ...onePerson, body: archiveOptions } }, (request) =>
    archivePerson(context, memberOf(request), request.params.id, request.body),
  );

  api.post(
    '/people/:id/restore',
    { schema: { params: idParams, response: { 200: restoreReply } } },
    (request) => restorePerson(context, memberOf(request), request.params.id),
  );

  api.put(
    '/people/:id/relations/:personId',
    { schema: { params: withPersonParams, body: relationDetails } },
    async (request, reply) => {
      const { id, personId } = request.params;
      await setRelation(context, memberOf(request), [id, personId], request.body.kind);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/people/:id/relations/:personId',
    { schema: { params: withPersonParams } },
    async (request, reply) => {
      const { id, personId } = request.params;
      await setRelation(context, memberOf(request), [id, personId], null);
      return reply.status(204).send();
    },
  );

  api.post(
    '/people/:id/milestones',
    {
      schema: {
        params: idParams,
        headers: idempotencyHeaders,
        body: milestoneDetails,
        response: { 200: milestoneSchema },
      },
    },
    (request) =>
      addMilestone(
        context,
        memberOf(request),
        request.params.id,
        request.body,
        request.headers['idempotency-key'],
      ),
  );

  api.delete(
    '/people/:id/milestones/:milestoneId',
    { schema: { params: milestoneParams } },
    async (request, reply) => {
      const { id, milestoneId } = request.params;
      await removeMilestone(context, memberOf(request), id, milestoneId);
      return reply.status(204).send();
    },
  );

  api.put(
    '/people/:id/photo',
    {
      preValidation: readPhotoForm,
      schema: { ...onePerson, consumes: ['multipart/form-data'], body: photoUpload },
    },
    (request) => setPersonPhoto(context, memberOf(request), request.params.id, request.body.photo),
  );

  api.delete('/people/:id/photo', { schema: onePerson }, (request) =>
    setPersonPhoto(context, memberOf(request), request.params.id, null),
  );
};
