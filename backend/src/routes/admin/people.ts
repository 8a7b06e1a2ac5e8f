import { memberOf } from '../../plugins/access';
import { readPhotoForm } from '../../plugins/forms';
import { addMilestone, editMilestone, removeMilestone } from '../../services/directory/milestones';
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

export const peopleRoutes: Routes = (route, context) => {
  route('POST /admin/people', (request) =>
    createPerson(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  route('PATCH /admin/people/:id', (request) =>
    editPerson(context, memberOf(request), request.params.id, request.body),
  );

  route('DELETE /admin/people/:id', (request) =>
    erasePerson(context, memberOf(request), request.params.id),
  );

  route('POST /admin/people/:id/archive', (request) =>
    archivePerson(context, memberOf(request), request.params.id, request.body),
  );

  route('POST /admin/people/:id/restore', (request) =>
    restorePerson(context, memberOf(request), request.params.id),
  );

  route('PUT /admin/people/:id/relations/:personId', (request) =>
    setRelation(
      context,
      memberOf(request),
      [request.params.id, request.params.personId],
      request.body.kind,
    ),
  );

  route('DELETE /admin/people/:id/relations/:personId', (request) =>
    setRelation(context, memberOf(request), [request.params.id, request.params.personId], null),
  );

  route('POST /admin/people/:id/milestones', (request) =>
    addMilestone(
      context,
      memberOf(request),
      request.params.id,
      request.body,
      request.headers['idempotency-key'],
    ),
  );

  route('PUT /admin/people/:id/milestones/:milestoneId', (request) =>
    editMilestone(
      context,
      memberOf(request),
      request.params.id,
      request.params.milestoneId,
      request.body,
    ),
  );

  route('DELETE /admin/people/:id/milestones/:milestoneId', (request) =>
    removeMilestone(context, memberOf(request), request.params.id, request.params.milestoneId),
  );

  route(
    'PUT /admin/people/:id/photo',
    (request) => setPersonPhoto(context, memberOf(request), request.params.id, request.body.photo),
    { preValidation: readPhotoForm },
  );

  route('DELETE /admin/people/:id/photo', (request) =>
    setPersonPhoto(context, memberOf(request), request.params.id, null),
  );
};
