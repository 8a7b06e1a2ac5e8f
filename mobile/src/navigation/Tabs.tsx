import type { ComponentType, ReactElement } from 'react';
import { useIsAdmin } from '@/hooks/useCopy';
import { createTabNavigator } from '@/platform/navigators';
import type { TabRoutes } from './routes';
import { withinBoundary } from './ScreenBoundary';
import { menuOf, screens } from './screens';

const Tab = createTabNavigator<TabRoutes>();

/** Their bar is drawn by the `Frame`, so that it stays under the screens that open over them. */
export function Tabs(): ReactElement {
  const tabs = menuOf('tabBar', useIsAdmin() ? 'admin' : 'member');
  return (
    <Tab.Navigator
      tabBar={() => null}
      backBehavior="fullHistory"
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
