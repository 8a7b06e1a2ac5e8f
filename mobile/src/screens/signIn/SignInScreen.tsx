import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyCode } from '@/api/signIn';
import { CodeStep, EmailStep } from '@/components/session/CodeSteps';
import { SignedOutNote } from '@/components/session/SignedOutNote';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/Placeholder';
import { WelcomePage } from '@/components/ui/WelcomePage';
import { useAwaitedCode } from '@/hooks/useAwaitedCode';
import { ownServerAddress } from '@/platform/credentials';
import { changeDeviceSettings, useDeviceSettings } from '@/stores/deviceSettings';
import { signIn } from '@/stores/session/session';
import { ServerStep } from './ServerStep';
import { SocialSignIn } from './SocialSignIn';
import { useSignInOptions } from './useSignInOptions';

function SignInSteps(): ReactElement {
  const { t } = useTranslation();
  const options = useSignInOptions();
  const { awaited, ...wait } = useAwaitedCode('signIn');
  if (awaited === undefined) return <Loading />;
  return (
    <>
      {awaited ? (
        <CodeStep
          {...wait}
          awaited={awaited}
          action={t('signIn.submit')}
          onSubmit={async ({ email, code }) => signIn(await verifyCode(email, code))}
        />
      ) : (
        <>
          <SignedOutNote />
          <EmailStep
            intro={t('signIn.emailIntro')}
            action={t('signIn.sendCode')}
            onSubmit={wait.ask}
          />
          {options?.socialProvider ? <SocialSignIn provider={options.socialProvider} /> : null}
        </>
      )}
      {options?.hasChurch === false && <Banner message={t('signIn.noChurch')} />}
      {options?.mailIsSetUp === false && (
        <Banner mood="warning" message={t('signIn.mailNotSetUp')} />
      )}
      {!awaited && !ownServerAddress && (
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
    <WelcomePage title={useSignInOptions()?.churchName ?? t('common.appName')}>
      {serverAddress ? <SignInSteps /> : <ServerStep />}
    </WelcomePage>
  );
}
