import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/ui/List';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { color, space } from '@/constants/theme';
import { FailureNote } from './FailureNote';
import type { ImportFlow } from './useImport';

interface StepFrameProps<Item> {
  flow: ImportFlow;
  title?: string;
  /** Scrolls away with the list, which leaves a small phone room for the rows. */
  intro: ReactNode;
  items: Item[];
  keyOf: (item: Item) => number | string;
  renderItem: (item: Item) => ReactElement;
  /** Stays in view above the buttons. */
  note?: string | false;
  /** The buttons. */
  children: ReactNode;
}

/** A step of the import: a long list, with the way on always in view. */
export function StepFrame<Item>({
  flow,
  title,
  intro,
  items,
  keyOf,
  renderItem,
  note,
  children,
}: StepFrameProps<Item>): ReactElement {
  return (
    <>
      <List
        data={items}
        focusable
        keyExtractor={(item) => String(keyOf(item))}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <Column gap="md" style={styles.intro}>
            {title ? (
              <Text look="title" level={2}>
                {title}
              </Text>
            ) : null}
            {intro}
          </Column>
        }
      />
      <Column gap="sm" style={styles.foot}>
        <FailureNote failure={flow.failure} />
        {note ? (
          <Text role="status" look="label">
            {note}
          </Text>
        ) : null}
        <Row wrap>{children}</Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: space.md },
  item: { paddingBottom: space.sm },
  foot: {
    marginTop: -space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: color.divider,
  },
});
