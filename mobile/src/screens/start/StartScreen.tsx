import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { WelcomePage } from '@/components/ui/WelcomePage';

/** A usual start is over before this, and would only be slowed by a screen that flashes past. */
const NOTICEABLE_MS = 700;
const TOO_LONG_MS = 5000;

function useIsPast(delay: number): boolean {
  const [isPast, setIsPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsPast, delay, true);
    return () => clearTimeout(timer);
  }, [delay]);
  return isPast;
}

/** Shown until the device's storage has answered, which it may never do. */
export function StartScreen(): ReactElement | null {
  const { t } = useTranslation();
  const isNoticeable = useIsPast(NOTICEABLE_MS);
  const isTooLong = useIsPast(TOO_LONG_MS);
  if (!isNoticeable) return null;
  return (
    <WelcomePage title={t('common.appName')}>
      {isTooLong ? (
        <>
          <Text role="alert">{t('device.slowStart')}</Text>
          <Button
            label={t('common.retry')}
            icon="refresh-cw"
            onPress={() => void reloadAppAsync()}
          />
        </>
      ) : (
        <Loading />
      )}
    </WelcomePage>
  );
}
