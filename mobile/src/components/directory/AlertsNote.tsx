import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { askForAlerts, useAlertPermission } from '@/stores/alerts/alertPermission';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

/** Says that alerts are off on this device and how to turn them on. It shows nothing while they are on. */
export function AlertsNote(): ReactElement | null {
  const { t } = useTranslation();
  const { permission } = useAlertPermission();
  const ask = useAction(askForAlerts);
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner message={t(`notices.alertsOff.${permission}`)}>
      {permission === 'askable' && (
        <Button kind="secondary" icon="bell" label={t('notices.turnOn')} onPress={ask.run} />
      )}
    </Banner>
  );
}
