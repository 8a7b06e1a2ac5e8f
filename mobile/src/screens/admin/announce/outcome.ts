import type { Announcement, Reach } from '@church-directory/core';
import type { TFunction } from 'i18next';
import type { Mood } from '@/components/ui/moods';

export const statusMoods: Record<Announcement['deliveryStatus'], Mood> = {
  queued: 'info',
  sent: 'success',
  failed: 'danger',
};

export function describeReach(reach: Reach, tense: 'willReach' | 'reached', t: TFunction): string {
  const missed = (['withoutAccount', 'suspended'] as const)
    .filter((cause) => reach[cause] > 0)
    .map((cause) => t(`announce.${cause}`, { count: reach[cause] }));
  return [t(`announce.${tense}`, { count: reach.recipients }), ...missed].join(' ');
}

export function describeOutcome(announcement: Announcement, t: TFunction): string {
  if (announcement.failureReason) return t(`announce.failure.${announcement.failureReason}`);
  if (announcement.deliveryStatus === 'queued') return t('announce.queued');
  return describeReach(announcement, 'reached', t);
}
