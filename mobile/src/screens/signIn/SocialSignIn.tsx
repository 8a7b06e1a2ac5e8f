import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/ApiError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/routes';
import { beginSocialSignIn, finishSocialSignIn } from '@/stores/session/socialSignIn';

type Props = ScreenProps<'SignIn'>;

/** The provider's answer arrives as the screen's parameters, by address, link or `setParams`. */
export function SocialSignIn({ provider }: { provider: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Props['navigation']>();
  const { code, state } = useRoute<Props['route']>().params ?? {};
  const {
    mutate: finish,
    isPending,
    error,
    reset,
  } = useMutation({ mutationFn: finishSocialSignIn, networkMode: 'always' });
  const begin = useAction(async () => {
    reset();
    const answer = await beginSocialSignIn();
    if (answer) navigation.setParams(answer);
  });

  useEffect(() => {
    if (state) finish({ code, state });
  }, [code, state, finish]);

  return (
    <>
      {error && <Banner mood="danger" message={messageOf(error)} />}
      <Button
        kind="secondary"
        label={t('signIn.social', { provider })}
        isBusy={begin.isBusy || isPending}
        onPress={begin.run}
      />
    </>
  );
}
