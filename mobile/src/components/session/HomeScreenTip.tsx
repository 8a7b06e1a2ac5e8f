import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { isInIosBrowser } from '@/platform/appWindow';
import { changeDeviceSettings, useDeviceSettings } from '@/stores/deviceSettings';

/** Safari clears a site's storage after seven days without a visit, unless it is on the home screen. */
export function HomeScreenTip(): ReactElement | null {
  const { t } = useTranslation();
  const isSeen = useDeviceSettings((settings) => settings.hasSeenHomeScreenTip);
  if (!isInIosBrowser || isSeen) return null;
  return (
    <Banner message={t('device.homeScreenTip')}>
      <Button
        kind="plain"
        label={t('device.gotIt')}
        onPress={() => void changeDeviceSettings({ hasSeenHomeScreenTip: true })}
      />
    </Banner>
  );
}
