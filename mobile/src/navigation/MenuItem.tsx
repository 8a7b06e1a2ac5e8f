import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { color, radius, space } from '@/constants/theme';
import { fontFamily } from '@/platform/typeface';

interface MenuItemProps {
  place: 'tabBar' | 'sideBar';
  label: string;
  icon: IconName;
  isCurrent: boolean;
  /** How many things wait there. */
  count?: number;
  onPress: () => void;
}

export function MenuItem({
  place,
  label,
  icon,
  isCurrent,
  count = 0,
  onPress,
}: MenuItemProps): ReactElement {
  const { t } = useTranslation();
  const tone = isCurrent ? 'teal' : 'quiet';
  const isTab = place === 'tabBar';
  return (
    <Pressable
      role="tab"
      aria-selected={isCurrent}
      aria-label={count > 0 ? t('common.waiting', { label, count }) : label}
      onPress={onPress}
      style={isTab ? styles.tab : [styles.line, isCurrent && styles.current]}
    >
      <View style={isTab && [styles.tabIcon, isCurrent && styles.current]}>
        <Icon name={icon} size={isTab ? 22 : 20} tone={tone} />
      </View>
      {isTab ? (
        // Five labels share a phone's width, so they alone do not grow with the text size.
        <NativeText
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.tabLabel, { color: color[tone] }]}
        >
          {label}
        </NativeText>
      ) : (
        <Text look="label" tone={isCurrent ? 'deepTeal' : 'prose'} style={styles.lineLabel}>
          {label}
        </Text>
      )}
      {count > 0 && (
        <View style={[styles.count, isTab && styles.tabCount]}>
          <NativeText allowFontScaling={false} style={styles.countText}>
            {count > 99 ? '99+' : count}
          </NativeText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  tabIcon: { paddingHorizontal: 14, paddingVertical: 3, borderRadius: radius.pill },
  tabLabel: { fontFamily, fontWeight: '700', fontSize: 13 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
  },
  lineLabel: { flex: 1 },
  current: { backgroundColor: color.paleTeal },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: color.danger,
  },
  tabCount: { position: 'absolute', top: 2, left: '56%' },
  countText: {
    fontFamily,
    fontWeight: '700',
    fontSize: 13,
    color: color.card,
    textAlign: 'center',
  },
});
