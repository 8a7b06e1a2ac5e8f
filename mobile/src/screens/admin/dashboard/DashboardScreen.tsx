import type { Dashboard } from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchDashboard } from '@/api/administration';
import { Card } from '@/components/Card';
import { Fetched } from '@/components/Fetched';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { Words } from '@/components/Words';
import { space } from '@/constants/theme';
import { useTextShare } from '../useTextShare';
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
          <Touchable key={figure} onPress={() => navigation.navigate(route)} style={share}>
            <Card style={styles.tile}>
              <Icon name={icon} size={22} />
              <Words look="pageTitle" tone="ink">
                {dashboard[figure]}
              </Words>
              <Words look="caption">{t(`office.${figure}`)}</Words>
            </Card>
          </Touchable>
        ))}
      </Row>
      <Card title={t('office.growth')}>
        <Words>{t('office.growthTotal', { count: joined })}</Words>
        <GrowthChart newMembers={newMembers} />
        <Words look="caption">{t('office.growthHint')}</Words>
      </Card>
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
