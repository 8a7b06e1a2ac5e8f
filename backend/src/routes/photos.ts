import { memberOf } from '../plugins/access';
import { readPhotoForm } from '../plugins/forms';
import { requestChange } from '../services/requests/changeRequests';
import { readPhoto } from '../services/directory/photos';
import type { Routes } from './routes';

export const photoRoutes: Routes = (route, context) => {
  route(
    'POST /photos',
    (request) =>
      requestChange(context, memberOf(request), request.body, request.headers['idempotency-key']),
    { preValidation: readPhotoForm },
  );

  route('GET /photos/:id', (request) =>
    readPhoto(context, memberOf(request), request.params.id, request.query.size),
  );
};
