import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Confirmations } from '@/components/ui/Confirmations';
import { Toasts } from '@/components/ui/Toasts';
import { useIsPainted } from '@/hooks/useIsPainted';
import { useKeepFresh } from '@/hooks/useKeepFresh';
import { useNoticeDelivery } from '@/hooks/useNoticeDelivery';
import { useQueueSending } from '@/hooks/useQueueSending';
import { useThumbnailFetching } from '@/hooks/useThumbnailFetching';
import { Navigator } from '@/navigation/Navigator';
import { GestureRoot } from '@/platform/GestureRoot';
import { keepAppOffline } from '@/platform/offlineShell';
import { loadTypeface } from '@/platform/typeface';
import { FirstSyncScreen } from '@/screens/signIn/FirstSyncScreen';
import { StartScreen } from '@/screens/start/StartScreen';
import { queryClient } from '@/stores/queryClient';
import { useSession } from '@/stores/session/session';
import { useSync } from '@/stores/copy/sync';

loadTypeface();

function Upkeep(): null {
  useKeepFresh();
  useQueueSending();
  useNoticeDelivery();
  useThumbnailFetching();
  useEffect(keepAppOffline, []);
  return null;
}

/** What the first screen can do without. */
function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}

function Screens(): ReactElement {
  const account = useSession((session) => session.account);
  const hasCopy = useSync(({ copy }) => copy !== null);
  if (account?.isMember && !hasCopy) return <FirstSyncScreen />;
  const standing = !account ? 'stranger' : account.isMember ? 'member' : 'applicant';
  return <Navigator key={standing} standing={standing} />;
}

export function App(): ReactElement {
  const isRestored = useSession((session) => session.isRestored);
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        {isRestored ? (
          <QueryClientProvider client={queryClient}>
            <Screens />
            <AfterFirstPaint>
              <Upkeep />
              <Confirmations />
              <Toasts />
            </AfterFirstPaint>
          </QueryClientProvider>
        ) : (
          <StartScreen />
        )}
      </SafeAreaProvider>
    </GestureRoot>
  );
}
