import type { Approval, Decision, Inbox } from '@church-directory/core';
import { call } from './client';

export const inboxQuery = {
  queryKey: ['admin', 'inbox'],
  queryFn: (): Promise<Inbox> => call('GET /admin/inbox'),
};

export function approveRequest(id: string, approval: Approval): Promise<Decision> {
  return call('POST /admin/requests/:id/approve', { ids: { id }, body: approval });
}

export function rejectRequest(id: string, reason: string): Promise<Decision> {
  return call('POST /admin/requests/:id/reject', { ids: { id }, body: { reason } });
}
