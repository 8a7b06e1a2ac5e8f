import { memberOf } from '../plugins/access';
import { requestChange, withdrawChangeRequest } from '../services/requests/changeRequests';
import type { Routes } from './routes';

export const changeRequestRoutes: Routes = (route, context) => {
  route('POST /change-requests', (request) =>
    requestChange(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  route('DELETE /change-requests/:id', (request) =>
    withdrawChangeRequest(context, memberOf(request), request.params.id),
  );
};
