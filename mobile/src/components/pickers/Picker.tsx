import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Dialog } from '../Dialog';
import { Placeholder } from '../Placeholder';
import { SearchBox } from '../SearchBox';

export interface PickerProps<Row> {
  title: string;
  /** The picker stays open until its owner stops rendering it. */
  onPick: (row: Row) => void;
  onClose: () => void;
  /** The ids of rows to leave out. */
  exclude?: readonly string[];
}

/** A dialog with a search box over a list. Enter picks the only row that is left. */
export function Picker<Row extends { id: string }>({
  title,
  onPick,
  onClose,
  exclude,
  label,
  find,
  renderRow,
}: PickerProps<Row> & {
  label: string;
  find: (text: string) => Row[];
  renderRow: (row: Row, onPress: () => void) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const excluded = new Set(exclude);
  const rows = find(text).filter(({ id }) => !excluded.has(id));
  return (
    <Dialog title={title} onClose={onClose} holdsList>
      <SearchBox
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => rows.length === 1 && onPick(rows[0]!)}
        autoFocus
      />
      {rows.length === 0 ? (
        <Placeholder
          icon="search"
          title={t(text ? 'directory.nothingFound' : 'directory.nothingToPick')}
        />
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <View style={styles.row}>{renderRow(item, () => onPick(item))}</View>
          )}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.xs } });
