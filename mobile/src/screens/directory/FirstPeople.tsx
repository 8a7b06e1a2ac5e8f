import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { useCopy, useIsAdmin } from '@/hooks/useCopy';

/** Points a new church's admin to the next step, while the directory holds no one but them. */
export function FirstPeople(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isNew = useCopy(({ people, viewer }) =>
    people.every(({ id, status }) => status !== 'active' || (isAdmin && id === viewer.personId)),
  );
  if (!isNew) return null;
  if (!isAdmin)
    return (
      <Placeholder icon="users" title={t('directory.empty')} message={t('directory.emptyHint')} />
    );
  return (
    <Placeholder icon="users" title={t('directory.start')} message={t('directory.startHint')}>
      <Button
        icon="upload"
        label={t('directory.importPeople')}
        onPress={() => navigation.navigate('Csv')}
      />
      <Button
        kind="secondary"
        icon="user-plus"
        label={t('directory.addPerson')}
        onPress={() => navigation.navigate('EditPerson', { id: 'new' })}
      />
    </Placeholder>
  );
}
