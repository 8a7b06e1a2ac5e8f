import { t } from 'i18next';
import { useEffect } from 'react';
import { toast } from '@/components/Toasts';
import { useConnection } from '@/stores/connection';
import { queryClient } from '@/stores/queryClient';
import { sendQueue, useQueue } from '@/stores/queue';
import { meQuery, useSession } from '@/stores/session';
import { useSync } from '@/stores/sync';

function announceRefusals(): () => void {
  return useQueue.subscribe(({ entries, inHand }, before) => {
    for (const { idempotencyKey, refusal } of entries ?? []) {
      if (!refusal || inHand.includes(idempotencyKey)) continue;
      const earlier = before.entries?.find((entry) => entry.idempotencyKey === idempotencyKey);
      if (earlier && !earlier.refusal)
        toast(t('queue.notSentBecause', { reason: refusal.message }), 'danger');
    }
  });
}

/** Sends the queue at launch, on reconnect, and whenever a refresh shows that the server answers. */
export function useQueueSending(): void {
  const userId = useSession(({ account }) => account?.userId);
  useEffect(() => {
    if (!userId) return;
    void sendQueue();
    const stops = [
      announceRefusals(),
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
