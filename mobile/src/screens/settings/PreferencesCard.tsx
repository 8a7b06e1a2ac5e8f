import type { Preferences } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changePreferences } from '@/api/notifications';
import { AlertsNote } from '@/components/directory/AlertsNote';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/useAction';
import { useIsAdmin } from '@/hooks/useCopy';
import { reportUnexpected } from '@/platform/reportError';
import { askForAlerts } from '@/stores/alerts/alertPermission';
import { useIsOnline } from '@/stores/connection';

const memberSwitches = ['birthdayAlerts', 'announcementAlerts', 'announcementEmails'] as const;
const adminSwitches = [...memberSwitches, 'requestEmails'] as const;

interface PreferencesProps {
  preferences: Preferences;
  email: string;
}

function PreferenceToggle({
  name,
  preferences,
  email,
}: PreferencesProps & { name: (typeof adminSwitches)[number] }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [wanted, setWanted] = useState(false);
  const change = useAction(async (isOn: boolean) => {
    setWanted(isOn);
    // The system's question may stay open for long, and its answer does not change the preference.
    if (isOn && name.endsWith('Alerts')) askForAlerts().catch(reportUnexpected);
    await changePreferences({ [name]: isOn });
  });
  return (
    <Toggle
      label={t(`settings.preference.${name}`)}
      detail={t(`settings.detail.${name}`, { email })}
      isOn={change.isBusy ? wanted : (preferences[name] ?? true)}
      onChange={change.run}
      disabled={!isOnline}
    />
  );
}

export function PreferencesCard({ preferences, email }: PreferencesProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const switches = useIsAdmin() ? adminSwitches : memberSwitches;
  return (
    <Card title={t('settings.notifications')}>
      {(preferences.birthdayAlerts || preferences.announcementAlerts) && <AlertsNote />}
      {switches.map((name) => (
        <PreferenceToggle key={name} name={name} preferences={preferences} email={email} />
      ))}
      {!isOnline && <Banner mood="warning" message={t('settings.needsConnection')} />}
    </Card>
  );
}
