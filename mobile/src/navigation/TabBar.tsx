import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color } from '@/constants/theme';
import { useIsAdmin } from '@/hooks/useCopy';
import { useInboxCount } from '@/hooks/useInboxCount';
import { MenuItem } from './MenuItem';
import { currentPlace, useGoToPlace, type RootStack } from './places';
import { menuOf } from './screens';

export function TabBar(stack: RootStack): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const goToPlace = useGoToPlace(stack);
  const waiting = useInboxCount();
  const tabs = menuOf('tabBar', useIsAdmin() ? 'admin' : 'member');
  const current = currentPlace(stack.state, tabs);
  return (
    <View
      role="navigation"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon }) => (
          <MenuItem
            key={name}
            place="tabBar"
            label={t(`screens.${name}`)}
            icon={icon}
            isCurrent={name === current}
            count={name === 'Admin' ? waiting : 0}
            onPress={() => goToPlace(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: color.divider, backgroundColor: color.card },
  tabs: { flexDirection: 'row' },
});
