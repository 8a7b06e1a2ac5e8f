import type { JoinLink, PaperSize } from '@church-directory/core';
import { call } from './client';

export async function fetchPaperDirectory(
  paper: PaperSize,
  groupId: string | undefined,
): Promise<string> {
  return (await call('GET /admin/paper-directory', { query: { paper, groupId } })).html;
}

export function fetchJoinLink(): Promise<JoinLink> {
  return call('GET /admin/join-link');
}

export async function fetchJoinNotice(paper: PaperSize): Promise<string> {
  return (await call('GET /admin/join-notice', { query: { paper } })).html;
}
