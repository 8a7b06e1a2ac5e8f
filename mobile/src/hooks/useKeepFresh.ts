import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '@/platform/network';
import { useConnection } from '@/stores/connection';
import { queryClient } from '@/stores/queryClient';
import { refreshAccount } from '@/stores/session/session';

const REFRESH_MS = 60_000;
/** A device often reports a network a moment before anything gets through it. */
const RECONNECT_TRIES_MS = [0, 2000, 8000];

/** Refreshes on launch, on return to the foreground, on reconnect and every minute. */
export function useKeepFresh(): void {
  useEffect(() => {
    const refresh = () => void refreshAccount();
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    const reconnect = () => useConnection.getState().isOnline || refresh();
    let tries: ReturnType<typeof setTimeout>[] = [];
    const stopWatching = watchNetwork((isConnected) => {
      tries.forEach(clearTimeout);
      if (isConnected) tries = RECONNECT_TRIES_MS.map((wait) => setTimeout(reconnect, wait));
      else useConnection.setState({ isOnline: false });
    });
    const stopMending = useConnection.subscribe((now, before) => {
      if (now.isOnline && !before.isOnline)
        void queryClient.refetchQueries(
          { type: 'active', predicate: ({ state }) => state.status === 'error' },
          { cancelRefetch: false },
        );
    });
    return () => {
      clearInterval(timer);
      tries.forEach(clearTimeout);
      foreground.remove();
      stopWatching();
      stopMending();
    };
  }, []);
}
