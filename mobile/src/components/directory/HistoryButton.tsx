import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useIsAdmin } from '@/hooks/useCopy';

/** Takes an admin to the log's entries about one person. Members see nothing. */
export function HistoryButton({ personId }: { personId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useIsAdmin() ? (
    <Button
      kind="secondary"
      icon="clock"
      label={t('actionLog.showHistory')}
      onPress={() => navigation.navigate('ActionLog', { personId })}
    />
  ) : null;
}
