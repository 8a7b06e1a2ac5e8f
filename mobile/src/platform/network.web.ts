export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  const report = () => onChange(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}
