import { fullName, highlight, type Named } from '@church-directory/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/directory/Avatar';
import { color, radius, space, typography } from '@/constants/theme';
import { LeanView, LeanText, LeanSpan, LeanPressable } from '@/platform/lean';
import { labelText } from '../families/familyLabel';
import { ROW_PADDING } from './list/useRowMetrics';
import type { Detail, HeadingRow, PersonRow } from './rows';

function marked(name: string | Named, text: string): ReactNode[] {
  return highlight(name, text).map((segment, at) =>
    segment.matched ? (
      <LeanSpan key={at} style={styles.match}>
        {segment.text}
      </LeanSpan>
    ) : (
      segment.text
    ),
  );
}

function detailLine(detail: Detail, text: string, at: number): ReactElement {
  const { before, name, after, lines, isReason } = detail;
  return (
    <LeanText key={at} numberOfLines={lines} style={styles.detail}>
      {isReason ? [before, ...marked(name, text), after] : labelText(detail)}
    </LeanText>
  );
}

interface ResultRowProps {
  id: string;
  row: PersonRow;
  text: string;
  /** The person shown beside the list. */
  isOpen: boolean;
  /** Where the arrow keys have got to. */
  isPointedAt: boolean;
  isTabStop: boolean;
  onOpen: (personId: string) => void;
}

export const ResultRow = memo(function ResultRow({
  id,
  row,
  text,
  isOpen,
  isPointedAt,
  isTabStop,
  onOpen,
}: ResultRowProps): ReactElement {
  const { person } = row;
  return (
    <LeanPressable
      id={id}
      aria-current={isOpen || undefined}
      tabIndex={isTabStop ? 0 : -1}
      onPress={() => onOpen(person.id)}
      style={[
        styles.row,
        row.opensSection ? styles.opening : styles.following,
        row.closesSection && styles.closing,
        isOpen && styles.open,
        isPointedAt && styles.pointedAt,
        { height: row.height },
      ]}
    >
      <Avatar person={person} />
      <LeanView style={styles.lines}>
        <LeanText numberOfLines={row.nameLines} style={text ? styles.searchedName : styles.name}>
          {text ? marked(person, text) : fullName(person)}
        </LeanText>
        {row.details.map((detail, at) => detailLine(detail, text, at))}
      </LeanView>
    </LeanPressable>
  );
});

export function ResultHeading({ row }: { row: HeadingRow }): ReactElement {
  return (
    <LeanView style={[styles.heading, { height: row.height }]}>
      <LeanText role="heading" aria-level={2} style={styles.title}>
        {row.title}
      </LeanText>
    </LeanView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_PADDING,
    paddingHorizontal: ROW_PADDING,
    backgroundColor: color.card,
  },
  opening: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  following: { borderTopWidth: 1, borderTopColor: color.ground },
  closing: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  open: { backgroundColor: color.paleTeal },
  pointedAt: {
    outlineStyle: 'solid',
    outlineWidth: 3,
    outlineOffset: -3,
    outlineColor: color.deepTeal,
  },
  lines: { flex: 1 },
  // A right-to-left name stays beside its avatar.
  name: { ...typography.title, textAlign: 'left' },
  searchedName: { ...typography.title, textAlign: 'left', fontWeight: '400' },
  detail: { ...typography.caption, textAlign: 'left' },
  match: { fontWeight: '900', color: color.deepTeal },
  title: { ...typography.title, color: color.deepTeal },
  heading: { justifyContent: 'flex-end', paddingHorizontal: ROW_PADDING, paddingBottom: space.xs },
});
