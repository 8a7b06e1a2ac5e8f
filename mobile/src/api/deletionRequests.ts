import type { DeletionRequest } from '@church-directory/core';
import { call } from './client';

/** No sync follows, since a user who was erased at once has no session left to ask with. */
export function requestDeletion(): Promise<DeletionRequest> {
  return call('POST /deletion-requests', { skipSync: true });
}

export function withdrawDeletionRequest(): Promise<void> {
  return call('DELETE /deletion-requests');
}
