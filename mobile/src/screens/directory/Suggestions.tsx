import type { Family, Group } from '@church-directory/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { color, radius, space, typography } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { firstNamesOfFamily } from '@/stores/rosters';
import { changeSearch, type Query } from '@/stores/search';
import { filterIcons, type Filter } from './FilterChip';

/** Of each kind. The rest are a letter or two away, and in the chips' pickers. */
const MOST_GROUPS = 2;
const MOST_IN_ALL = 4;

interface Offer {
  filter: Filter;
  id: string;
  name: string;
  detail: string;
}

const Suggestion = memo(function Suggestion({
  filter,
  id,
  name,
  detail,
  purpose,
}: Offer & { purpose: string }): ReactElement {
  return (
    <Touchable
      aria-label={`${purpose} ${name}, ${detail}`}
      // The text named this group or family, so the chip now says all that it did.
      onPress={() => changeSearch({ text: '', [filter]: id })}
      style={styles.suggestion}
    >
      <Icon name={filterIcons[filter]} size={18} />
      <View style={styles.lines}>
        <Text numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text numberOfLines={1} style={styles.detail}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
});

/** Families and groups whose own name matches. One tap makes one a chip. */
export function Suggestions({
  families,
  groups,
  query,
}: {
  families: Family[];
  groups: Group[];
  query: Query;
}): ReactElement | null {
  const { t } = useTranslation();
  const people = useCopy((copy) => copy.people);
  const offers: Offer[] = [];
  for (const { id, name, type } of groups) {
    if (offers.length === (families.length > 0 ? MOST_GROUPS : MOST_IN_ALL)) break;
    if (id !== query.groupId)
      offers.push({ filter: 'groupId', id, name, detail: t(`common.groupType.${type}`) });
  }
  for (const { id, name } of families) {
    if (offers.length === MOST_IN_ALL) break;
    const detail = firstNamesOfFamily(people, id);
    if (detail && id !== query.familyId) offers.push({ filter: 'familyId', id, name, detail });
  }
  if (offers.length === 0) return null;
  const purpose = t('directory.showOnly');
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {offers.map((offer, at) => (
        <Suggestion key={at} purpose={purpose} {...offer} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 240,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: color.teal,
    backgroundColor: color.paleTeal,
  },
  lines: { flexShrink: 1 },
  name: { ...typography.label, color: color.deepTeal },
  detail: typography.caption,
});
