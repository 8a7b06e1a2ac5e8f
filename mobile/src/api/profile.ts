import type { Privacy, PrivacyReply } from '@church-directory/core';
import { ApiError } from './ApiError';
import { call } from './client';

export function privacyQuery(personId: string): {
  queryKey: string[];
  queryFn: () => Promise<PrivacyReply>;
} {
  return {
    queryKey: ['privacy', personId],
    queryFn: () => call('GET /privacy/:personId', { ids: { personId } }),
  };
}

export function savePrivacy(personId: string, body: Privacy): Promise<PrivacyReply> {
  return call('PUT /privacy/:personId', { ids: { personId }, body });
}

/** One that is not there was withdrawn already, or never arrived. */
export async function withdrawRequest(idOrKey: string): Promise<void> {
  try {
    await call('DELETE /change-requests/:id', { ids: { id: idOrKey } });
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 404)) throw error;
  }
}
