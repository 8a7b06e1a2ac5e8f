import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { color } from '@/constants/theme';
import { useIsAdmin } from '@/hooks/useCopy';
import { createStackNavigator } from '@/platform/navigators';
import { addresses, takeWantedState, type Standing } from './addresses';
import { Frame } from './Frame';
import type { Routes } from './routes';
import { withinBoundary } from './ScreenBoundary';
import { isTab, screens, screensOpenTo } from './screens';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<Routes>();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.teal, background: color.ground },
};

/** A screen exists only for those who may see it, so a lost role also leaves its screens. */
export function Navigator({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const linking = useMemo(() => addresses(standing), [standing]);
  const [wantedState] = useState(() => takeWantedState(standing));
  // Titles end up in the browser's history, so they name the screen and never a person.
  const formatter = (_options: unknown, route?: { name: string }) =>
    `${t(`screens.${(route?.name ?? 'Tabs') as keyof Routes}`)} · ${t('common.appName')}`;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={wantedState}
      documentTitle={{ formatter }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={withinBoundary}
        layout={({ children, state, navigation }) => (
          <Frame state={state} navigation={navigation} isMember={standing === 'member'}>
            {children}
          </Frame>
        )}
      >
        {standing === 'member' && <Stack.Screen name="Tabs" component={Tabs} />}
        {screensOpenTo(isAdmin ? 'admin' : standing)
          .filter((name) => !isTab(name))
          .map((name) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              getComponent={screens[name].component as () => ComponentType}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
