import type { Announcement, Reach } from '@church-directory/core';
import type { TFunction } from 'i18next';
import type { Mood } from '@/components/ui/moods';

export const statusMoods: Record<Announcement['deliveryStatus'], Mood> = {
  queued: 'info',
  sent: 'success',
  failed: 'danger',
};

export function describeReach(
  { recipients, withoutAccount }: Reach,
  tense: 'willReach' | 'reached',
  t: TFunction,
): string {
  const reach = t(`announce.${tense}`, { count: recipients });
  if (withoutAccount === 0) return reach;
  return `${reach} ${t('announce.withoutAccount', { count: withoutAccount })}`;
}

export function describeOutcome(announcement: Announcement, t: TFunction): string {
  if (announcement.failureReason) return t(`announce.failure.${announcement.failureReason}`);
  if (announcement.deliveryStatus === 'queued') return t('announce.queued');
  return describeReach(announcement, 'reached', t);
}
