import { expect, storedText } from './test';

export const withAlerts = { permissions: ['notifications'] };

/** Returns a function that lists what this tab has asked the browser to show since. */
export async function watchAlerts(page) {
  // Until the device has noted which notices are old, a new one would count among them.
  await expect.poll(() => storedText(page)).toContain('"heard"');
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const { prototype } = ServiceWorkerRegistration;
    const show = prototype.showNotification;
    window.alerted = [];
    prototype.showNotification = async function (title, options) {
      await show.call(this, title, options);
      window.alerted.push(`${title} / ${options.body}`);
    };
  });
  return () => page.evaluate(() => window.alerted);
}

/** The titles that the browser itself is showing. */
export function alertsOnShow(page) {
  return page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(({ title }) => title),
  );
}
