import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color } from '@/constants/theme';
import { useIsAdmin } from '@/hooks/useCopy';
import { useInboxCount } from '@/hooks/useInboxCount';
import { useLayout } from '@/hooks/useLayout';
import { CelebrationsScreen } from '@/screens/celebrations/CelebrationsScreen';
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { AdminHome } from './adminScreens';
import { tabIcons } from './menu';
import { MenuItem } from './MenuItem';
import type { TabRoutes } from './routes';
import { withinBoundary } from './ScreenBoundary';

const Tab = createBottomTabNavigator<TabRoutes>();

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const waiting = useInboxCount();
  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          return (
            <MenuItem
              key={name}
              place="tabBar"
              label={t(`screens.${name}`)}
              icon={tabIcons[name]}
              isCurrent={index === state.index}
              count={name === 'Admin' ? waiting : 0}
              onPress={() => navigation.navigate(name)}
            />
          );
        })}
      </View>
    </View>
  );
}

export function Tabs(): ReactElement {
  const { hasSideBar } = useLayout();
  const isAdmin = useIsAdmin();
  return (
    <Tab.Navigator
      tabBar={(props) => (hasSideBar ? null : <TabBar {...props} />)}
      screenOptions={{ headerShown: false }}
      screenLayout={withinBoundary}
    >
      <Tab.Screen name="Directory" component={DirectoryScreen} />
      <Tab.Screen name="Celebrations" getComponent={() => CelebrationsScreen} />
      <Tab.Screen name="Groups" getComponent={() => GroupsScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
      {isAdmin && <Tab.Screen name="Admin" component={AdminHome} />}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: color.divider, backgroundColor: color.card },
  tabs: { flexDirection: 'row' },
});
