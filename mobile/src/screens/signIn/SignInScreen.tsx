import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchSignInOptions } from '@/api/signIn';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { WelcomePage } from '@/components/ui/WelcomePage';
import { ownServerAddress } from '@/platform/credentials';
import { changeDeviceSettings, useDeviceSettings } from '@/stores/deviceSettings';
import { CodeStep, EmailStep } from './CodeSteps';
import { ServerStep } from './ServerStep';
import { SocialSignIn } from './SocialSignIn';

function SignInSteps({ serverAddress }: { serverAddress: string }): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { data: options } = useQuery({
    queryKey: ['signInOptions', serverAddress],
    queryFn: () => fetchSignInOptions(serverAddress),
  });
  return (
    <>
      {sentTo ? (
        <CodeStep email={sentTo} onChangeEmail={() => setSentTo(null)} />
      ) : (
        <EmailStep onSent={setSentTo} />
      )}
      {!sentTo && options?.socialProvider ? (
        <SocialSignIn provider={options.socialProvider} />
      ) : null}
      {options?.hasChurch === false && <Banner message={t('signIn.noChurch')} />}
      {options?.mailIsSetUp === false && (
        <Banner mood="warning" message={t('signIn.mailNotSetUp')} />
      )}
      {!sentTo && !ownServerAddress && (
        <Button
          kind="plain"
          label={t('signIn.changeServer')}
          onPress={() => void changeDeviceSettings({ serverAddress: null })}
        />
      )}
    </>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const serverAddress = useDeviceSettings((settings) => settings.serverAddress);
  return (
    <WelcomePage title={t('common.appName')}>
      {serverAddress ? <SignInSteps serverAddress={serverAddress} /> : <ServerStep />}
    </WelcomePage>
  );
}
