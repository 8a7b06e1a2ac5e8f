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
import { currentPlace, useGoToPlace, type RootStack } from './places';
import { menuOf } from './screens';

/** Takes the tabs' place on wide screens. An admin's pages are listed under Admin, which comes last. */
export function SideBar(stack: RootStack): ReactElement {
  const { t } = useTranslation();
  const { church } = useViewer();
  const isAdmin = useIsAdmin();
  const goToPlace = useGoToPlace(stack);
  const waiting = useInboxCount();
  const { top } = useSafeAreaInsets();

  const visitor = isAdmin ? 'admin' : 'member';
  const places = menuOf('sideBar', visitor);
  const adminPages = menuOf('admin', visitor);
  const current = currentPlace(stack.state, [...places, ...adminPages]);
  const entry = ({ name, icon }: (typeof places)[number]) => (
    <MenuItem
      key={name}
      place="sideBar"
      label={t(`screens.${name}`)}
      icon={icon}
      isCurrent={name === current}
      count={name === 'Inbox' ? waiting : 0}
      onPress={() => goToPlace(name)}
    />
  );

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
        <Column role="tablist">{places.map(entry)}</Column>
        {isAdmin && (
          <Column role="tablist" aria-label={t('screens.Admin')} style={styles.adminPages}>
            {adminPages.map(entry)}
          </Column>
        )}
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
  content: { padding: space.md },
  adminPages: {
    marginLeft: space.xl - 2,
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    borderLeftColor: color.divider,
  },
  church: { padding: space.sm, marginBottom: space.sm },
});
