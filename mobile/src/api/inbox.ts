import type { Approval, Decision, Inbox } from '@church-directory/core';
import { api } from './client';

export const inboxQuery = {
  queryKey: ['admin', 'inbox'],
  queryFn: (): Promise<Inbox> => api.get('/admin/inbox'),
};

export function approveRequest(id: string, approval: Approval): Promise<Decision> {
  return api.post(`/admin/requests/${id}/approve`, approval);
}

export function rejectRequest(id: string, reason: string): Promise<Decision> {
  return api.post(`/admin/requests/${id}/reject`, { reason });
}
