import { clearTabStorage } from './tabStorage.web';

let mustLeave = false;

// Tabs share one cookie and one storage, so none may go on as a user who has left.
const accountChanges = 'BroadcastChannel' in window ? new BroadcastChannel('account') : null;
accountChanges?.addEventListener('message', () => {
  mustLeave = true;
  clearTabStorage();
  location.replace('/');
});

export function announceAccountChange(): void {
  accountChanges?.postMessage('changed');
}

export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}

/** The browser asks before the page is reloaded or closed, until the function returned is called. */
export function askBeforeClosing(): () => void {
  const ask = (event: Event) => mustLeave || event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

/** Only Safari has `standalone`, which is true for an app opened from the home screen. A Mac has no touch. */
export const isInIosBrowser: boolean =
  'standalone' in navigator && navigator.standalone === false && navigator.maxTouchPoints > 0;
