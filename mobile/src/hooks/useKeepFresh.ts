import { useEffect } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '@/platform/network';
import { useConnection } from '@/stores/connection';
import { queryClient } from '@/stores/queryClient';
import { refreshAccount } from '@/stores/session/session';

const REFRESH_MS = 60_000;

/** Refreshes on launch, on return to the foreground, on reconnect and every minute. */
export function useKeepFresh(): void {
  useEffect(() => {
    const refresh = () => void refreshAccount();
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    const stopWatching = watchNetwork((isConnected) => {
      if (!isConnected) useConnection.setState({ isOnline: false });
      else if (!useConnection.getState().isOnline) refresh();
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
      foreground.remove();
      stopWatching();
      stopMending();
    };
  }, []);
}
