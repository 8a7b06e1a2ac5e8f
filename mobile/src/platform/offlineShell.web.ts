import { reportUnexpected } from './reportError';

/** Installs the service worker, which browsers allow over HTTPS and on localhost only. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With no network this fails, and the worker that is already there goes on serving.
  const seekNewBuild = () => {
    if (document.hidden) return;
    navigator.serviceWorker
      .register('/service-worker.js')
      .then((registration) => registration.update())
      .catch(reportUnexpected);
  };
  seekNewBuild();
  // An app on a home screen can stay open for weeks.
  document.addEventListener('visibilitychange', seekNewBuild);
}
