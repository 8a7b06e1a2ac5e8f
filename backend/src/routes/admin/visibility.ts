import { memberOf } from '../../plugins/access';
import { listVisibility, setVisibility } from '../../services/church/visibility';
import type { Routes } from '../routes';

export const visibilityRoutes: Routes = (route, context) => {
  route('GET /admin/visibility', async (request) => ({
    visibility: await listVisibility(context, memberOf(request)),
  }));

  route('PUT /admin/visibility', (request) =>
    setVisibility(context, memberOf(request), request.body),
  );
};
