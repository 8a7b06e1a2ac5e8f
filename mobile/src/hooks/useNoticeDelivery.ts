import { useEffect } from 'react';
import { AppState } from 'react-native';
import { runInBackground } from '@/platform/backgroundTask';
import { reportUnexpected } from '@/platform/reportError';
import { useAlertPermission } from '@/stores/alerts/alertPermission';
import { useDeviceSettings } from '@/stores/deviceSettings';
import { clearAlerts, deliverNotices } from '@/stores/alerts/noticeDelivery';
import { useQueue } from '@/stores/queue/queue';
import { keepServerLanguage } from '@/stores/session/serverLanguage';
import { useSession } from '@/stores/session/session';
import { useSync } from '@/stores/copy/sync';

function deliver(): void {
  void deliverNotices();
}

function deliverAndReport(): void {
  deliver();
  void keepServerLanguage();
}

/** Keeps a member's alerts in step with all that they depend on, and wipes them when no one is signed in. */
export function useNoticeDelivery(): void {
  const memberId = useSession(({ account }) => (account?.isMember ? account.userId : null));
  const isUnreadable = useSession((session) => session.isUnreadable);
  useEffect(() => {
    if (isUnreadable) return;
    // Where the system refuses, notices still come when the app is opened.
    runInBackground(memberId !== null).catch(reportUnexpected);
    if (memberId === null) return void clearAlerts();

    deliverAndReport();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') deliver();
    });
    const stops = [
      useSync.subscribe((now, before) => now.copy !== before.copy && deliverAndReport()),
      useDeviceSettings.subscribe(deliverAndReport),
      useQueue.subscribe(deliver),
      useAlertPermission.subscribe(deliver),
      () => foreground.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [memberId, isUnreadable]);
}
