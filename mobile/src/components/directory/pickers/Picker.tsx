import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchableList } from '@/components/directory/SearchableList';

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
  const excluded = new Set(exclude);
  return (
    <Dialog title={title} onClose={onClose} holdsList>
      <SearchableList
        label={label}
        find={(text) => find(text).filter(({ id }) => !excluded.has(id))}
        renderRow={(row) => renderRow(row, () => onPick(row))}
        whenEmpty={<Placeholder icon="search" title={t('directory.nothingToPick')} />}
        onOnlyRow={onPick}
        autoFocus
      />
    </Dialog>
  );
}
