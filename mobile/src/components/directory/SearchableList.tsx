import type { Found } from '@church-directory/core';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { space } from '@/constants/theme';
import { List } from '@/components/ui/List';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchBox } from '@/components/ui/SearchBox';
import { asFound, CloseHeading, useListed } from './listed';

export interface SearchableListHandle {
  /** Empties the box for the next search, if anything was typed. */
  startOver: () => void;
}

interface SearchableListProps<Row> {
  ref?: Ref<SearchableListHandle>;
  label: string;
  find: (text: string) => Row[] | Found<Row>;
  renderRow: (row: Row) => ReactElement;
  /** Stands in the list's place while it is empty with nothing typed. */
  whenEmpty: ReactElement;
  /** Enter was pressed with one match left, or with none and one close match. */
  onOnlyRow?: (row: Row) => void;
  autoFocus?: boolean;
}

/** A search box over a list, for a Page or Dialog that `holdsList`. */
export function SearchableList<Row extends { id: string }>({
  ref,
  label,
  find,
  renderRow,
  whenEmpty,
  onOnlyRow,
  autoFocus,
}: SearchableListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    startOver() {
      if (text) box.current?.focus();
      setText('');
    },
  }));
  const { rows, closeFrom } = useListed(text, asFound(find(text)));
  const isOnlyRow = (closeFrom || rows.length) === 1;
  const nothingFound = (
    <View role="status">
      <Placeholder icon="search" title={t('directory.nothingFound')} />
    </View>
  );
  return (
    <>
      <SearchBox
        ref={box}
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => (isOnlyRow && onOnlyRow ? onOnlyRow(rows[0]!) : Keyboard.dismiss())}
        blurOnSubmit={false}
        autoFocus={autoFocus}
      />
      <List
        // A new list starts at the top.
        key={text}
        data={rows}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={text ? nothingFound : whenEmpty}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {index === closeFrom && <CloseHeading isAlone={index === 0} />}
            {renderRow(item)}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm } });
