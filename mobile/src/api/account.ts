import type { Me, SyncReply } from '@church-directory/core';
import { call } from './client';

export function fetchMe(): Promise<Me> {
  return call('GET /me');
}

export function fetchChanges(since: string | undefined): Promise<SyncReply> {
  return call('GET /sync', { query: { since } });
}
