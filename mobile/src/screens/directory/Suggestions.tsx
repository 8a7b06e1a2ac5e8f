import type { Family, Group } from '@church-directory/core';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { color, radius, space, TOUCH_TARGET, typography } from '@/constants/theme';
import { useCopy } from '@/hooks/useCopy';
import { LeanView, LeanText, LeanScrollRow, LeanPressable } from '@/platform/lean';
import { firstNamesOfFamily } from '@/stores/copy/rosters';
import { changeSearch, type Query } from '@/stores/copy/search';
import { filterIcons, type Filter } from './FilterChip';

/** The rest are a letter or two away, and in the chips' pickers. */
const MOST_GROUPS = 2;
const MOST_IN_ALL = 4;

interface Offer {
  filter: Filter;
  id: string;
  name: string;
  detail: string;
}

/** The shortest names hold least besides what was typed, so "Choir" comes before "Airport Choir". */
function nearest<Row extends { name: string }>(rows: Row[], count: number): Row[] {
  const best: Row[] = [];
  for (const row of rows) {
    if (best.length === count && row.name.length >= best[count - 1]!.name.length) continue;
    best.push(row);
    best.sort((left, right) => left.name.length - right.name.length).splice(count);
  }
  return best;
}

const Suggestion = memo(function Suggestion({
  filter,
  id,
  name,
  detail,
  purpose,
}: Offer & { purpose: string }): ReactElement {
  return (
    <LeanPressable
      aria-label={`${purpose} ${name}, ${detail}`}
      // The text named this group or family, so the chip now says all that it did.
      onPress={() => changeSearch({ text: '', [filter]: id })}
      style={styles.suggestion}
    >
      <Icon name={filterIcons[filter]} size={18} />
      <LeanView style={styles.lines}>
        <LeanText numberOfLines={1} style={styles.name}>
          {name}
        </LeanText>
        <LeanText numberOfLines={1} style={styles.detail}>
          {detail}
        </LeanText>
      </LeanView>
    </LeanPressable>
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
  const purpose = useMemo(() => t('directory.showOnly'), [t]);
  const groupOffers = nearest(groups, families.length > 0 ? MOST_GROUPS : MOST_IN_ALL)
    .filter(({ id }) => id !== query.groupId)
    .map(({ id, name, type }): Offer => ({
      filter: 'groupId',
      id,
      name,
      detail: t(`common.groupType.${type}`),
    }));
  const familyOffers = nearest(families, MOST_IN_ALL - groupOffers.length)
    .map(({ id, name }): Offer => ({
      filter: 'familyId',
      id,
      name,
      detail: firstNamesOfFamily(people, id),
    }))
    .filter(({ id, detail }) => detail && id !== query.familyId);
  const offers = [...groupOffers, ...familyOffers];
  if (offers.length === 0) return null;
  return (
    <LeanScrollRow style={styles.strip}>
      {offers.map((offer, at) => (
        <Suggestion key={at} purpose={purpose} {...offer} />
      ))}
    </LeanScrollRow>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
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
