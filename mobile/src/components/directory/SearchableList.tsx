import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { List } from '@/components/ui/List';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchBox } from '@/components/ui/SearchBox';

interface SearchableListProps<Row> {
  label: string;
  find: (text: string) => Row[];
  renderRow: (row: Row) => ReactElement;
  /** Stands in the list's place while it is empty with nothing typed. */
  whenEmpty: ReactElement;
  /** Enter was pressed with one row left. */
  onOnlyRow?: (row: Row) => void;
  autoFocus?: boolean;
}

/** A search box over a list, for a Page or Dialog that `holdsList`. */
export function SearchableList<Row extends { id: string }>({
  label,
  find,
  renderRow,
  whenEmpty,
  onOnlyRow,
  autoFocus,
}: SearchableListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const rows = find(text);
  const nothingFound = (
    <View role="status">
      <Placeholder icon="search" title={t('directory.nothingFound')} />
    </View>
  );
  return (
    <>
      <SearchBox
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => rows.length === 1 && onOnlyRow?.(rows[0]!)}
        autoFocus={autoFocus}
      />
      <List
        // A new list starts at the top.
        key={text}
        data={rows}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={text ? nothingFound : whenEmpty}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
