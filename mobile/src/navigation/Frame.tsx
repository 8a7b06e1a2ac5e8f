import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsAboveTabBar } from '@/components/ui/Page';
import { useLayout } from '@/hooks/useLayout';
import { useDialogHistory } from '@/platform/dialogHistory';
import { openScreens, type RootStack } from './places';
import { isTab, screens } from './screens';
import { SideBar } from './SideBar';
import { TabBar } from './TabBar';
import { useIsTabBarRoomTaken } from './tabBarRoom';

/** What stays in place around the screens: a member's side bar or tab bar. */
export function Frame({
  isMember,
  children,
  ...stack
}: RootStack & { isMember: boolean; children: ReactNode }): ReactElement {
  const { hasSideBar } = useLayout();
  const [front] = openScreens(stack.state);
  const keepsTabs = front !== undefined && (isTab(front) || screens[front].keepsTabs === true);
  const isRoomTaken = useIsTabBarRoomTaken();
  const hasTabBar = isMember && !hasSideBar && keepsTabs && !isRoomTaken;
  useDialogHistory(stack.state, stack.navigation);
  return (
    <View style={styles.frame}>
      {isMember && hasSideBar && <SideBar {...stack} />}
      <View style={styles.screens}>
        <IsAboveTabBar value={hasTabBar}>{children}</IsAboveTabBar>
        {hasTabBar && <TabBar {...stack} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
