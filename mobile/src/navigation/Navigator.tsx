import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color } from '@/constants/theme';
import { useIsAdmin } from '@/hooks/useCopy';
import { useLayout } from '@/hooks/useLayout';
import { coveredScreens } from '@/platform/coveredScreens';
import { FamiliesScreen } from '@/screens/families/FamiliesScreen';
import { FamilyScreen } from '@/screens/families/FamilyScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { JoinScreen } from '@/screens/joining/JoinScreen';
import { NoticesScreen } from '@/screens/notices/NoticesScreen';
import { PersonScreen } from '@/screens/person/PersonScreen';
import { RequestChangeScreen } from '@/screens/profile/RequestChangeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SetupScreen } from '@/screens/signIn/SetupScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';
import { adminScreens } from './adminScreens';
import { addresses, type AdminRoutes, type Routes } from './routes';
import { withinBoundary } from './ScreenBoundary';
import { SideBar } from './SideBar';
import { Tabs } from './Tabs';

const homes = { stranger: 'SignIn', applicant: 'Join', member: 'Tabs' } as const;
export type Standing = keyof typeof homes;

const Stack = createNativeStackNavigator<Routes>();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.teal, background: color.ground },
};

/** A screen exists only for those who may see it, so a lost role also leaves its screens. */
export function Navigator({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { hasSideBar } = useLayout();
  const linking = useMemo(() => addresses(homes[standing]), [standing]);
  // Titles end up in the browser's history, so they name the screen and never a person.
  const formatter = (_options: unknown, route?: { name: string }) =>
    `${t(`screens.${(route?.name ?? 'Tabs') as keyof Routes}`)} · ${t('common.appName')}`;

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: coveredScreens.presentation }}
        screenLayout={withinBoundary}
        layout={({ children, state, navigation }) => (
          <View style={styles.frame}>
            {standing === 'member' && hasSideBar && (
              <SideBar state={state} navigation={navigation} />
            )}
            <View style={styles.screens}>{children}</View>
          </View>
        )}
      >
        {standing === 'stranger' && (
          <>
            <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
            <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
          </>
        )}
        {standing === 'applicant' && <Stack.Screen name="Join" getComponent={() => JoinScreen} />}
        {standing === 'member' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Person" getComponent={() => PersonScreen} />
            <Stack.Screen name="Families" getComponent={() => FamiliesScreen} />
            <Stack.Screen name="Family" getComponent={() => FamilyScreen} />
            <Stack.Screen name="Group" getComponent={() => GroupScreen} />
            <Stack.Screen name="RequestChange" getComponent={() => RequestChangeScreen} />
            <Stack.Screen name="Notices" getComponent={() => NoticesScreen} />
          </>
        )}
        {standing !== 'stranger' && (
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        )}
        {isAdmin &&
          Object.entries(adminScreens).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof AdminRoutes}
              component={screen as ComponentType}
            />
          ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
