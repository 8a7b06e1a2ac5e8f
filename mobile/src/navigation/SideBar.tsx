import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Column, Row } from '@/components/Stack';
import { Words } from '@/components/Words';
import { color, SIDE_BAR_WIDTH, space } from '@/constants/theme';
import { useIsAdmin, useViewer } from '@/hooks/useCopy';
import { useInboxCount } from '@/hooks/useInboxCount';
import { adminScreens } from './adminScreens';
import { tabIcons } from './menu';
import { MenuItem } from './MenuItem';
import type { Routes, TabRoutes } from './routes';

type Place = keyof TabRoutes | keyof Routes;

const places: { route: Place; icon: IconName }[] = [
  { route: 'Directory', icon: tabIcons.Directory },
  { route: 'Families', icon: 'home' },
  { route: 'Groups', icon: tabIcons.Groups },
  { route: 'Celebrations', icon: tabIcons.Celebrations },
  { route: 'Notices', icon: 'bell' },
  { route: 'Profile', icon: tabIcons.Profile },
  { route: 'Settings', icon: 'settings' },
  { route: 'Admin', icon: tabIcons.Admin },
];

const placeOfDetail: Record<string, Place> = {
  Group: 'Groups',
  Family: 'Families',
  RequestChange: 'Profile',
};

/** Takes the tabs' place on wide screens, and stays while a detail is open. */
export function SideBar({
  state,
  navigation,
}: {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}): ReactElement {
  const { t } = useTranslation();
  const { church } = useViewer();
  const isAdmin = useIsAdmin();
  const waiting = useInboxCount();
  const { top } = useSafeAreaInsets();

  const opened = state.routes.map((route) =>
    route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Directory') : route.name,
  );
  const current = opened
    .map((name) => (name in adminScreens ? 'Admin' : (placeOfDetail[name] ?? name)))
    .reverse()
    .find((name) => places.some(({ route }) => route === name));

  function open(route: Place) {
    if (route in tabIcons)
      navigation.dispatch(CommonActions.navigate('Tabs', { screen: route }, { pop: true }));
    else navigation.dispatch(CommonActions.navigate(route, undefined, { pop: true }));
  }

  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { paddingTop: top }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="md" style={styles.church}>
          <Logo size={40} />
          <Column grow>
            <Words look="title">{church.name}</Words>
          </Column>
        </Row>
        <Column role="tablist" gap="xs">
          {places
            .filter(({ route }) => isAdmin || route !== 'Admin')
            .map(({ route, icon }) => (
              <MenuItem
                key={route}
                place="sideBar"
                label={t(`screens.${route}`)}
                icon={icon}
                isCurrent={route === current}
                count={route === 'Admin' ? waiting : 0}
                onPress={() => open(route)}
              />
            ))}
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: SIDE_BAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: color.divider,
    backgroundColor: color.card,
  },
  content: { gap: space.lg, padding: space.md },
  church: { padding: space.sm },
});
