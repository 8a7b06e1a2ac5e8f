import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Fetched } from '@/components/ui/Fetched';
import { Loading, Placeholder } from '@/components/ui/Placeholder';
import { useIsAdmin, useViewer } from '@/hooks/useCopy';
import { useMe } from '@/hooks/useMe';

/** Either the account has no person, or theirs is unlisted and so comes from the server alone. */
export function NoOwnRecord(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { personId } = useViewer();
  const me = useMe();
  if (personId) return <Fetched query={me}>{() => <Loading />}</Fetched>;
  return (
    <Placeholder
      icon="user"
      title={t('profile.noPerson')}
      message={t(isAdmin ? 'profile.noPersonNextForAdmin' : 'profile.noPersonNext')}
    >
      {isAdmin && (
        <Button label={t('screens.Users')} onPress={() => navigation.navigate('Users')} />
      )}
    </Placeholder>
  );
}
