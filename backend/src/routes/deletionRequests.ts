import { callerOf } from '../plugins/access';
import { requestDeletion, withdrawDeletionRequest } from '../services/requests/deletionRequests';
import type { Routes } from './routes';

export const deletionRequestRoutes: Routes = (route, context) => {
  route('POST /deletion-requests', (request) => requestDeletion(context, callerOf(request)));

  route('DELETE /deletion-requests', (request) =>
    withdrawDeletionRequest(context, callerOf(request)),
  );
};
