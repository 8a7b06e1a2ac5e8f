import { languages, type Language } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/form/Choice';
import { askFirst } from '@/components/ui/Confirmations';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useUnsentCount } from '@/hooks/useQueued';
import { currentLanguage } from '@/i18n';
import { changeDeviceSettings } from '@/stores/deviceSettings';
import { signOut, useSession, type Account } from '@/stores/session/session';
import { useSync } from '@/stores/copy/sync';
import { DeletionCard } from './DeletionCard';
import { PreferencesCard } from './PreferencesCard';
import { ChangeSignInAddress } from './SignInAddress';

/** Each in its own words, for a reader who cannot read the current one. */
const languageNames: Record<Language, string> = { en: 'English', es: 'Español' };

function LanguageCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.language')}>
      <Choice
        label={t('settings.language')}
        isLabelHidden
        options={languages.map((value) => ({ value, label: languageNames[value] }))}
        value={currentLanguage()}
        onChange={(language) => void changeDeviceSettings({ language })}
      />
    </Card>
  );
}

function AccountCard({ email, isMember }: Account): ReactElement {
  const { t } = useTranslation();
  const unsent = useUnsentCount();
  const leave = useAction(async () => {
    const warning = unsent > 0 ? `${t('settings.unsent', { count: unsent })} ` : '';
    const agreed = await askFirst({
      title: t('settings.signOutTitle'),
      message: warning + t('settings.signOutMessage'),
      action: t('common.signOut'),
      isHarmless: unsent === 0,
    });
    if (agreed) await signOut();
  });
  return (
    <Card title={t('settings.account')}>
      <Text>{t('settings.signedInAs', { email })}</Text>
      <Row wrap>
        {isMember && <ChangeSignInAddress />}
        <Button kind="secondary" icon="log-out" label={t('common.signOut')} onPress={leave.run} />
      </Row>
    </Card>
  );
}

/** Applicants come here too, and have no local copy. */
export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const preferences = useSync(({ copy }) => copy?.viewer.preferences);
  return (
    account && (
      <Page title={t('screens.Settings')}>
        {preferences && <PreferencesCard preferences={preferences} email={account.email} />}
        <LanguageCard />
        <AccountCard {...account} />
        <DeletionCard isMember={account.isMember} />
      </Page>
    )
  );
}
