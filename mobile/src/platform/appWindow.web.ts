// Tabs share one cookie and one storage, so none may go on as a user who has left.
const accountChanges = 'BroadcastChannel' in window ? new BroadcastChannel('account') : null;
accountChanges?.addEventListener('message', () => location.replace('/'));

export function announceAccountChange(): void {
  accountChanges?.postMessage('changed');
}

export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
