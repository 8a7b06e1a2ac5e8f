import { memberOf } from '../plugins/access';
import { follow, unfollow } from '../services/notices/follows';
import type { Routes } from './routes';

export const followRoutes: Routes = (route, context) => {
  route('PUT /follows/:personId', (request) =>
    follow(context, memberOf(request), request.params.personId),
  );

  route('DELETE /follows/:personId', (request) =>
    unfollow(context, memberOf(request), request.params.personId),
  );
};
