import type { DeletionRequest } from '@church-directory/core';
import { call } from './client';

/** No sync follows an applicant's: they are erased at once, and have no session left to ask with. */
export function requestDeletion(isMember: boolean): Promise<DeletionRequest> {
  return call('POST /deletion-requests', { skipSync: !isMember });
}

export function withdrawDeletionRequest(): Promise<void> {
  return call('DELETE /deletion-requests');
}
