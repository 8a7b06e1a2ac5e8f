import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color } from '@/constants/theme';
import { useIsAdmin } from '@/hooks/useCopy';
import { useInboxCount } from '@/hooks/useInboxCount';
import { useLayout } from '@/hooks/useLayout';
import { MenuItem } from './MenuItem';
import type { TabRoutes } from './routes';
import { withinBoundary } from './ScreenBoundary';
import { menuOf, screens } from './screens';

const Tab = createBottomTabNavigator<TabRoutes>();

const useTabs = () => menuOf('tabBar', useIsAdmin() ? 'admin' : 'member');

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const waiting = useInboxCount();
  const tabs = useTabs();
  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }) => (
          <MenuItem
            key={name}
            place="tabBar"
            label={t(`screens.${name}`)}
            icon={icon}
            isCurrent={name === state.routes[state.index]?.name}
            count={name === 'Admin' ? waiting : 0}
            onPress={() => navigation.navigate(name as keyof TabRoutes)}
          />
        ))}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  const { hasSideBar } = useLayout();
  const tabs = useTabs();
  return (
    <Tab.Navigator
      tabBar={(props) => (hasSideBar ? null : <TabBar {...props} />)}
      screenOptions={{ headerShown: false }}
      screenLayout={withinBoundary}
    >
      {tabs.map(({ name }) => (
        <Tab.Screen
          key={name}
          name={name as keyof TabRoutes}
          getComponent={screens[name].component as () => ComponentType}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: color.divider, backgroundColor: color.card },
  tabs: { flexDirection: 'row' },
});
