import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { color, space, typography } from '@/constants/theme';
import { LeanView, LeanText } from '@/platform/lean';
import { FilterChip } from './FilterChip';
import { FirstPeople } from './FirstPeople';
import { CopyWarnings } from './Freshness';
import { NoResult } from './NoResult';
import { countOf } from './sections';
import { Suggestions } from './Suggestions';
import type { Results } from './useResults';

/** A screen reader first echoes the typed letter. */
const ANNOUNCE_AFTER_MS = 700;

/** What stands above the people and scrolls away with them. */
export function ResultsHeader({
  results: { index, query, found, sections },
  needsRoom,
}: {
  results: Results;
  needsRoom: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const count = countOf(found);
  const isNarrowed = Boolean(query.text || query.groupId || query.familyId);
  const closeCount = sections.find(({ kind }) => kind === 'close')?.people.length;
  const tally =
    count === 0 && closeCount
      ? t('directory.closeCount', { count: closeCount })
      : t('directory.people', { count });

  // Browsers read out the `status` below; phones have to be told.
  useEffect(() => {
    if (!isNarrowed) return;
    const announce = () => AccessibilityInfo.announceForAccessibility(tally);
    const timer = setTimeout(announce, ANNOUNCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [tally, isNarrowed]);

  return (
    <LeanView style={[styles.header, query.text !== '' && styles.aboveRows]}>
      {!needsRoom && <CopyWarnings />}
      <LeanView style={styles.chips}>
        {(!needsRoom || query.groupId) && <FilterChip filter="groupId" id={query.groupId} />}
        {(!needsRoom || query.familyId) && <FilterChip filter="familyId" id={query.familyId} />}
        <LeanText role="status" style={styles.tally}>
          {tally}
        </LeanText>
      </LeanView>
      <Suggestions families={found.families} groups={found.groups} query={query} />
      {isNarrowed ? count === 0 && <NoResult index={index} query={query} /> : <FirstPeople />}
    </LeanView>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  aboveRows: { paddingBottom: space.sm },
  tally: {
    ...typography.label,
    color: color.quiet,
    flexGrow: 1,
    textAlign: 'right',
    paddingRight: space.xs,
  },
});
