import type {
  Announcement,
  AnnouncementDraft,
  AnnouncementsReply,
  Reach,
} from '@church-directory/core';
import { api } from './client';

export function fetchAnnouncements(): Promise<AnnouncementsReply> {
  return api.get('/admin/announcements');
}

export function fetchReach(groupId: string | undefined): Promise<Reach> {
  return api.get('/admin/announcements/reach', { params: { groupId } });
}

export function announce(draft: AnnouncementDraft, idempotencyKey: string): Promise<Announcement> {
  return api.post('/admin/announcements', draft, {
    headers: { 'idempotency-key': idempotencyKey },
  });
}
