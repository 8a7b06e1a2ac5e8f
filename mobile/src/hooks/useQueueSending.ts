import { t } from 'i18next';
import { useEffect } from 'react';
import { toast } from '@/components/ui/Toasts';
import { useConnection } from '@/stores/connection';
import { queryClient } from '@/stores/queryClient';
import { sendQueue, useQueue } from '@/stores/queue/queue';
import { meQuery, refreshAccount, useSession } from '@/stores/session/session';
import { useSync } from '@/stores/copy/sync';

/** Reacts when a write that was waiting is refused or gone, whichever tab sent it. */
function watchOutcomes(): () => void {
  return useQueue.subscribe(({ entries, inFlight }, before) => {
    if (!entries) return;
    const byKey = new Map(entries.map((entry) => [entry.idempotencyKey, entry]));
    const outcomes = (before.entries ?? [])
      .filter(({ idempotencyKey, refusal }) => !refusal && !inFlight.includes(idempotencyKey))
      .map(({ idempotencyKey }) => byKey.get(idempotencyKey));
    const reason = outcomes.find((entry) => entry?.refusal)?.refusal?.message;
    if (reason) toast(t('queue.notSentBecause', { reason }), 'danger');
    if (reason || outcomes.includes(undefined)) void refreshAccount();
  });
}

/** Sends the queue at launch, on reconnect, and whenever a refresh shows that the server answers. */
export function useQueueSending(): void {
  const userId = useSession(({ account }) => account?.userId);
  useEffect(() => {
    if (!userId) return;
    void sendQueue();
    const stops = [
      watchOutcomes(),
      useConnection.subscribe((now, before) => {
        if (now.isOnline && !before.isOnline) void sendQueue();
      }),
      useSync.subscribe((now, before) => {
        if (now.syncedAt !== before.syncedAt) void sendQueue();
      }),
      // An applicant has no copy to sync.
      queryClient.getQueryCache().subscribe((event) => {
        const isAnswer = event.type === 'updated' && event.action.type === 'success';
        if (isAnswer && event.query === queryClient.getQueryCache().find(meQuery)) void sendQueue();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
}
