import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/stores/session/session';
import { useOtherListedEmail } from './SignInAddress';

/** A changed e-mail in the directory does not move the account, which members would not expect. */
export function SignInAddressNote(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSession(({ account }) => account?.email);
  const listed = useOtherListedEmail();
  return listed ? (
    <Banner message={t('settings.move.differs', { email, listed })}>
      <Button
        kind="secondary"
        label={t('settings.move.toSettings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Banner>
  ) : null;
}
