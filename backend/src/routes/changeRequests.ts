import { memberOf } from '../plugins/access';
import { requestChange } from '../services/requests/changeRequests';
import type { Routes } from './routes';

export const changeRequestRoutes: Routes = (route, context) => {
  route('POST /change-requests', (request) =>
    requestChange(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );
};
