import type { Me, SyncReply } from '@church-directory/core';
import { api } from './client';

export function fetchMe(): Promise<Me> {
  return api.get('/me');
}

export function fetchChanges(since: string | undefined): Promise<SyncReply> {
  return api.get('/sync', { params: { since } });
}
