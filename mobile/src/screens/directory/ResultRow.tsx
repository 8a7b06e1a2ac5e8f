import { fullName, highlight, type Named } from '@church-directory/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/Touchable';
import { Words } from '@/components/Words';
import { color, radius, space, typography } from '@/constants/theme';
import { ROW_PADDING } from './list/useRowMetrics';
import type { Detail, HeadingRow, PersonRow } from './rows';

function marked(name: string | Named, text: string): ReactNode[] {
  return highlight(name, text).map((segment, at) =>
    segment.matched ? (
      <Text key={at} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

function detailLine(detail: Detail | undefined, text: string): ReactNode {
  if (!detail) return null;
  const { before, name, after, lines, isReason } = detail;
  return (
    <Text numberOfLines={lines} style={styles.detail}>
      {isReason ? [before, ...marked(name, text), after] : before + name + after}
    </Text>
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
  onOpen: (personId: string) => void;
}

/** Every keystroke draws a screenful of these, so it holds few views and only fixed styles. */
export const ResultRow = memo(function ResultRow({
  id,
  row,
  text,
  isOpen,
  isPointedAt,
  onOpen,
}: ResultRowProps): ReactElement {
  const { person } = row;
  return (
    <Touchable
      id={id}
      aria-current={isOpen || undefined}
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
      <View style={styles.lines}>
        <Text numberOfLines={row.nameLines} style={text ? styles.searchedName : styles.name}>
          {text ? marked(person, text) : fullName(person)}
        </Text>
        {detailLine(row.family, text)}
        {detailLine(row.groups, text)}
      </View>
    </Touchable>
  );
});

export function ResultHeading({ row }: { row: HeadingRow }): ReactElement {
  return (
    <View style={[styles.heading, { height: row.height }]}>
      <Words look="title" tone="deepTeal" level={2}>
        {row.title}
      </Words>
    </View>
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
  heading: { justifyContent: 'flex-end', paddingHorizontal: ROW_PADDING, paddingBottom: space.xs },
});
