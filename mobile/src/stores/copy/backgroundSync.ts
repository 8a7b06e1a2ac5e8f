import { alerts } from '@/platform/alerts';
import { defineBackgroundTask } from '@/platform/backgroundTask';
import { clearAlerts, deliverNotices } from '@/stores/alerts/noticeDelivery';
import { sendQueue } from '@/stores/queue/queue';
import { refreshAccount, restoreSession, useSession } from '@/stores/session/session';

async function syncWithoutScreen(): Promise<void> {
  await restoreSession();
  if (useSession.getState().isUnreadable) return;
  await refreshAccount();
  await sendQueue();
  // The sync may have found that the user was signed out.
  await (useSession.getState().account ? deliverNotices() : clearAlerts());
}

/** What the system may call while the app is closed, which must be known from launch. */
export function defineBackgroundSync(): void {
  defineBackgroundTask(syncWithoutScreen);
  alerts.answerTaps();
}
