/** Browsers allow a service worker over HTTPS and on localhost only. */
export function keepAppOffline(): void {
  if (!('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => {
    // Offline, the worker that is already there goes on serving.
  });
}
