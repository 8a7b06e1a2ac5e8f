import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueuedWrite } from '@/api/queuedWrites';
import { followedIds } from '@/stores/queue/follows';
import { useQueue } from '@/stores/queue/queue';
import type { QueueEntry } from '@/stores/queue/queueStorage';
import { useCopy } from './useCopy';

export type Queued<Kind> = QueueEntry<Extract<QueuedWrite, { kind: Kind }>>;

/** The writes of one kind that wait or were refused, other than one that a form is submitting. */
export function useQueued<Kind extends QueuedWrite['kind']>(kind: Kind): Queued<Kind>[] {
  const { entries, inFlight } = useQueue();
  return (entries ?? []).filter(
    (entry): entry is Queued<Kind> =>
      entry.write.kind === kind && !inFlight.includes(entry.idempotencyKey),
  );
}

/** Tells the user why what they sent is still on their device. */
export function useWaitingReason(): string {
  const { t } = useTranslation();
  const reason = useQueue(({ delay }) => delay);
  return reason ? t('queue.delayed', { reason }) : t('queue.willSend');
}

/** How many writes signing out would lose. */
export function useUnsentCount(): number {
  return useQueue(
    ({ entries }) => entries?.filter(({ write }) => write.kind !== 'withdrawal').length ?? 0,
  );
}

export function useFollowedIds(): ReadonlySet<string> {
  const follows = useCopy((copy) => copy.follows);
  const entries = useQueue((queue) => queue.entries);
  return useMemo(() => followedIds(follows, entries), [follows, entries]);
}
