import type { Alerts } from './alerts';

/** Chrome on Android shows notifications only through a service worker, which needs HTTPS. */
async function worker(): Promise<ServiceWorkerRegistration | undefined> {
  if (!('serviceWorker' in navigator && 'Notification' in window)) return undefined;
  return navigator.serviceWorker.getRegistration();
}

export const alerts: Alerts = {
  // A browser cannot show an alert at a set time, so it waits for the server's notice.
  scheduleLimit: 0,
  schedule: () => Promise.resolve(),
  waiting: () => Promise.resolve([]),
  unschedule: () => Promise.resolve(),
  async show({ id, title, body }) {
    await (await worker())?.showNotification(title, { body, tag: id, icon: '/icon-192.png' });
  },
  async clear() {
    for (const shown of (await (await worker())?.getNotifications()) ?? []) shown.close();
  },
  // The service worker does, with public/notification-click.js.
  answerTaps() {},
};
