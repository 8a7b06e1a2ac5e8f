import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { HomeScreenTip } from '@/components/session/HomeScreenTip';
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
  results: { index, query, found, close },
  needsRoom,
  isScant,
}: {
  results: Results;
  needsRoom: boolean;
  isScant: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const count = countOf(found);
  const isNarrowed = Boolean(query.text || query.groupId || query.familyId);
  const hasOnlyClose = count === 0 && close.length > 0;
  const closeCount = hasOnlyClose ? close.length : 0;
  const tally = useMemo(
    () =>
      closeCount
        ? t('directory.closeCount', { count: closeCount })
        : t('directory.people', { count }),
    [count, closeCount, t],
  );

  // Browsers read out the `status` below; phones have to be told.
  useEffect(() => {
    if (!isNarrowed) return;
    const announce = () => AccessibilityInfo.announceForAccessibility(tally);
    const timer = setTimeout(announce, ANNOUNCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [tally, isNarrowed]);

  return (
    <LeanView style={[styles.header, query.text !== '' && !hasOnlyClose && styles.aboveRows]}>
      {!needsRoom && <CopyWarnings />}
      {!isNarrowed && <HomeScreenTip />}
      <LeanView style={styles.chips}>
        {(!isScant || query.groupId) && <FilterChip filter="groupId" id={query.groupId} />}
        {(!isScant || query.familyId) && <FilterChip filter="familyId" id={query.familyId} />}
        <LeanText role="status" style={needsRoom && hasOnlyClose ? styles.unseen : styles.tally}>
          {tally}
        </LeanText>
      </LeanView>
      <Suggestions families={found.families} groups={found.groups} query={query} />
      {isNarrowed ? (
        count === 0 && <NoResult index={index} query={query} hasCloseMatches={hasOnlyClose} />
      ) : (
        <FirstPeople />
      )}
    </LeanView>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  aboveRows: { paddingBottom: space.sm },
  // Still read out, while the heading over the close matches says it to the eye.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  tally: {
    ...typography.label,
    color: color.quiet,
    flexGrow: 1,
    textAlign: 'right',
    paddingRight: space.xs,
  },
});
