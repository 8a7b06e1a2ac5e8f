import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useRoom } from '@/hooks/useRoom';
import { pushParams } from '@/navigation/pushParams';
import type { TabRoutes } from '@/navigation/routes';
import { useTabBarRoom } from '@/navigation/tabBarRoom';
import { useSearch } from '@/stores/copy/search';
import { PersonPane } from '../person/PersonPane';
import { SearchPane } from './SearchPane';

export function DirectoryScreen({
  route,
  navigation: tab,
}: BottomTabScreenProps<TabRoutes, 'Directory'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasTwoPanes, hasSideBar } = useLayout();
  const { isCramped, isLow } = useRoom();
  const needsRoom = useSearch(({ text }) => text !== '' && isCramped);
  useTabBarRoom(needsRoom && isLow);
  const isFocused = useIsFocused();
  const openId = route.params?.personId;

  const open = useCallback(
    (id: string) => {
      if (hasTwoPanes) return pushParams(tab, { personId: id });
      Keyboard.dismiss();
      navigation.navigate('Person', { id });
    },
    [hasTwoPanes, navigation, tab],
  );

  // Turning the device upright takes the second pane away.
  useEffect(() => {
    if (hasTwoPanes || !isFocused || !openId) return;
    tab.setParams({ personId: undefined });
    open(openId);
  }, [hasTwoPanes, isFocused, openId, open, tab]);

  return (
    <Page
      title={t('screens.Directory')}
      isTab
      holdsList
      isHeadHidden={needsRoom}
      width="wide"
      actions={
        !hasSideBar && (
          <Button
            kind="plain"
            icon="home"
            label={t('screens.Families')}
            onPress={() => navigation.navigate('Families')}
          />
        )
      }
    >
      <View style={styles.panes}>
        <View style={hasTwoPanes ? styles.besidePerson : styles.alone}>
          <SearchPane
            openId={openId}
            onOpen={open}
            needsRoom={needsRoom}
            isBesidePerson={hasTwoPanes}
          />
        </View>
        {hasTwoPanes && <PersonPane key={openId} id={openId} onOpenPerson={open} />}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.xl },
  alone: { flex: 1 },
  besidePerson: { width: '46%', maxWidth: 460 },
});
