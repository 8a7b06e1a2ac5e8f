import type { Dashboard } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchDashboard } from '@/api/admin';
import { Card } from '@/components/ui/Card';
import { Fetched } from '@/components/ui/Fetched';
import { Icon } from '@/components/ui/Icon';
import { Page } from '@/components/ui/Page';
import { Row } from '@/components/ui/Stack';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTextShare } from '../useTextShare';
import { BackupCard } from './BackupCard';
import { GrowthChart } from './GrowthChart';

const tiles = [
  { figure: 'activeMembers', icon: 'user', route: 'ManagePeople' },
  { figure: 'pendingItems', icon: 'inbox', route: 'Inbox' },
  { figure: 'groupCount', icon: 'users', route: 'ManageGroups' },
] as const;

function Figures({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = useTextShare(104);
  const { newMembers } = dashboard;
  const joined = newMembers.reduce((sum, { count }) => sum + count, 0);
  return (
    <>
      <Row wrap gap="md" style={styles.tiles}>
        {tiles.map(({ figure, icon, route }) => (
          <Pressable key={figure} onPress={() => navigation.navigate(route)} style={share}>
            <Card style={styles.tile}>
              <Icon name={icon} size={22} />
              <Text look="pageTitle" tone="ink">
                {dashboard[figure]}
              </Text>
              <Text look="caption">{t(`admin.${figure}`)}</Text>
            </Card>
          </Pressable>
        ))}
      </Row>
      <Card title={t('admin.growth')}>
        <Text>{t('admin.growthTotal', { count: joined })}</Text>
        <GrowthChart newMembers={newMembers} />
        <Text look="caption">{t('admin.growthHint')}</Text>
      </Card>
      <BackupCard madeAt={dashboard.lastBackupAt} />
    </>
  );
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['admin', 'dashboard'], queryFn: fetchDashboard });
  return (
    <Page title={t('screens.Dashboard')} width="wide" needsConnection={query.data !== undefined}>
      <Fetched query={query}>{(dashboard) => <Figures dashboard={dashboard} />}</Fetched>
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, gap: space.xs },
});
