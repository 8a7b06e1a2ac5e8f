import { callerOf } from '../plugins/access';
import { applyToJoin } from '../services/requests/applications';
import type { Routes } from './routes';

export const applicationRoutes: Routes = (route, context) => {
  route('POST /applications', (request) =>
    applyToJoin(context, callerOf(request), request.body, request.headers['idempotency-key']),
  );
};
