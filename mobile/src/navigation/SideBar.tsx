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
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { color, SIDE_BAR_WIDTH, space } from '@/constants/theme';
import { useIsAdmin, useViewer } from '@/hooks/useCopy';
import { useInboxCount } from '@/hooks/useInboxCount';
import { MenuItem } from './MenuItem';
import type { ScreenName } from './routes';
import { isTab, menuOf, screens } from './screens';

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

  const places = menuOf('sideBar', isAdmin ? 'admin' : 'member');
  const opened = state.routes.map((route) =>
    route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Directory') : route.name,
  ) as ScreenName[];
  const current = opened
    .map((name) => screens[name].under ?? name)
    .reverse()
    .find((name) => places.some((place) => place.name === name));

  function open(route: ScreenName) {
    if (isTab(route))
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
            <Text look="title">{church.name}</Text>
          </Column>
        </Row>
        <Column role="tablist" gap="xs">
          {places.map(({ name: route, icon }) => (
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
