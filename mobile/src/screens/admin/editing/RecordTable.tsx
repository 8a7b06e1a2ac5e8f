import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { CloseHeading, type Listed } from '@/components/directory/listed';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { color, space, TOUCH_TARGET } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

interface TableColumn<Item> {
  heading: string;
  textOf: (item: Item) => string | null | undefined;
  /** Its share of the width. */
  flex: number;
  /** Too long for a phone, where the columns share one line under the name. */
  isWideOnly?: boolean;
}

interface RecordTableProps<Item> {
  items: Listed<Item>;
  /** The list returns to its top when this changes. */
  query: string;
  /** The first holds the name. */
  columns: [TableColumn<Item>, ...TableColumn<Item>[]];
  pictureOf: (item: Item) => ReactElement;
  /** A badge to go with the name. */
  markOf?: (item: Item) => ReactNode;
  onOpen: (item: Item) => void;
}

/** A table on a wide screen and a list on a phone. Only the rows in view are drawn. */
export function RecordTable<Item extends { id: string }>({
  items,
  query,
  columns,
  pictureOf,
  markOf,
  onOpen,
}: RecordTableProps<Item>): ReactElement {
  const { hasTwoPanes } = useLayout();
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const [name, ...details] = columns;

  const tableRow = (item: Item) => (
    <Pressable onPress={() => onOpen(item)} style={styles.cells}>
      {pictureOf(item)}
      {columns.map((column) => (
        <View key={column.heading} style={[styles.cell, { flex: column.flex }]}>
          <Text look={column === name ? 'title' : 'body'} numberOfLines={2} style={styles.text}>
            {column.textOf(item)}
          </Text>
          {column === name && markOf?.(item)}
        </View>
      ))}
      <Icon name="chevron-right" size={CHEVRON} tone="outline" />
    </Pressable>
  );
  const listRow = (item: Item) => (
    <>
      <ListRow
        title={name.textOf(item) ?? ''}
        detail={details
          .map(({ textOf, isWideOnly }) => !isWideOnly && textOf(item))
          .filter(Boolean)
          .join(' · ')}
        start={pictureOf(item)}
        onPress={() => onOpen(item)}
      />
      <View style={[styles.cell, styles.underName]}>{markOf?.(item)}</View>
    </>
  );

  return (
    <Card style={styles.card}>
      {hasTwoPanes && (
        <Row gap="md" aria-hidden style={[styles.line, styles.headings]}>
          {columns.map(({ heading, flex }) => (
            <Text key={heading} look="caption" style={{ flex }}>
              {heading}
            </Text>
          ))}
        </Row>
      )}
      <List
        ref={list}
        data={items.rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <>
            {index === items.closeFrom && <CloseHeading isAlone={index === 0} />}
            <View style={styles.line}>{hasTwoPanes ? tableRow(item) : listRow(item)}</View>
          </>
        )}
      />
    </Card>
  );
}

const CHEVRON = 20;

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, padding: 0, marginBottom: space.lg, overflow: 'hidden' },
  line: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: color.divider,
  },
  headings: {
    paddingTop: space.md,
    paddingLeft: space.lg + TOUCH_TARGET + space.md,
    paddingRight: space.lg + CHEVRON + space.md,
  },
  cell: { alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
  underName: { paddingLeft: TOUCH_TARGET + space.md },
  cells: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
