import { useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useIsOnline } from '@/stores/connection';
import { useSync } from '@/stores/copy/sync';
import { refreshAccount } from '@/stores/session/session';
import { Badge } from './Badge';
import { Banner } from './Banner';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

const widths = { text: 760, wide: 1200 };

/** The tab bar then keeps the page clear of the home bar. */
export const IsAboveTabBar = createContext(false);

interface PageProps {
  title: string;
  /** A tab's own page, which has no way back. */
  isTab?: boolean;
  /** Buttons beside the title. */
  actions?: ReactNode;
  width?: keyof typeof widths;
  /** For content that scrolls by itself. It gets the page's whole height. */
  holdsList?: boolean;
  /** Offline, says that the page needs a connection. Other pages only show the badge. */
  needsConnection?: boolean;
  /** Gives the title's room to the content, while a keyboard leaves little. */
  isHeadHidden?: boolean;
  children: ReactNode;
}

/** The frame of every screen. */
export function Page({
  title,
  isTab,
  actions,
  width = 'text',
  holdsList,
  needsConnection,
  isHeadHidden,
  children,
}: PageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { hasSideBar } = useLayout();
  const churchName = useSync(({ copy }) => copy?.viewer.church.name);
  const column = [styles.column, { maxWidth: widths[width] }];
  const bottom = use(IsAboveTabBar) ? 0 : insets.bottom;
  const offlineBadge = !isOnline && (
    <Badge mood="warning" icon="wifi-off" label={t('common.offline')} />
  );
  const offlineNote = needsConnection && !isOnline && (
    <Banner mood="warning" message={t('common.needsConnection')}>
      <Button kind="secondary" label={t('common.retry')} onPress={() => void refreshAccount()} />
    </Banner>
  );
  // It scrolls with the page where it can, since a long title in large text fills a phone.
  const titleRow = (
    <Row wrap style={[styles.titleRow, !holdsList && styles.scrollingTitle]}>
      <Row wrap gap="md" style={styles.title}>
        <Text
          look="pageTitle"
          level={1}
          numberOfLines={holdsList ? 3 : undefined}
          style={styles.titleText}
        >
          {title}
        </Text>
        {hasSideBar && offlineBadge}
      </Row>
      {actions}
    </Row>
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Column
        style={[column, styles.head, holdsList && styles.aboveList, isHeadHidden && styles.hidden]}
      >
        <Row wrap style={!hasSideBar && styles.topLine}>
          {!isTab && (
            <Button
              kind="plain"
              icon="arrow-left"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
              style={styles.back}
            />
          )}
          {!hasSideBar && (
            <>
              <Text
                look="caption"
                numberOfLines={1}
                style={[styles.church, !isTab && styles.besideBack]}
              >
                {/* Between Back and the badge, there is room for a letter or two. */}
                {(isTab || isOnline) && churchName}
              </Text>
              {offlineBadge}
            </>
          )}
        </Row>
        {holdsList && titleRow}
      </Column>
      {holdsList ? (
        <Column
          grow
          gap="md"
          style={[column, { paddingTop: isHeadHidden ? space.sm : 0, paddingBottom: bottom }]}
        >
          {offlineNote}
          {children}
        </Column>
      ) : (
        <ScrollView
          focusable
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingBottom: bottom + space.xxl }]}
        >
          {titleRow}
          {offlineNote}
          {children}
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.ground },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  head: { paddingTop: space.sm },
  aboveList: { paddingBottom: space.sm },
  hidden: { display: 'none' },
  topLine: { minHeight: 24 },
  church: { flex: 1 },
  besideBack: { textAlign: 'right' },
  back: { marginLeft: -space.sm },
  titleRow: { minHeight: 48, alignContent: 'center' },
  scrollingTitle: { marginBottom: -space.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  titleText: { flexShrink: 1, minWidth: 0 },
  content: { gap: space.lg },
});
