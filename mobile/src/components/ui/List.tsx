import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

/**
 * A long list, of which only the rows near the screen are drawn. FlashList is quicker to scroll, but
 * its version 2 can throw when its rows become fewer, as they do at any keystroke or sync.
 */
export function List<Item>(
  props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactElement {
  return (
    <FlatList
      initialNumToRender={12}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
