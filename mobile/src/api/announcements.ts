import type {
  Announcement,
  AnnouncementDraft,
  AnnouncementsReply,
  Reach,
} from '@church-directory/core';
import { call } from './client';

export function fetchAnnouncements(): Promise<AnnouncementsReply> {
  return call('GET /admin/announcements');
}

export function fetchReach(groupId: string | undefined): Promise<Reach> {
  return call('GET /admin/announcements/reach', { query: { groupId } });
}

export function announce(draft: AnnouncementDraft, idempotencyKey: string): Promise<Announcement> {
  return call('POST /admin/announcements', { body: draft, idempotencyKey });
}
