import type { Found } from '@church-directory/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Placeholder } from '@/components/ui/Placeholder';
import { asFound, mapFound } from '@/components/directory/listed';
import { SearchableList, type SearchableListHandle } from '@/components/directory/SearchableList';

export interface PickerProps<Row> {
  title: string;
  /** The picker stays open until its owner stops rendering it. */
  onPick: (row: Row) => void;
  onClose: () => void;
  /** The ids of rows to leave out. */
  exclude?: readonly string[];
  /** For an owner that keeps it open after a pick: the box is emptied for the next, and Done closes it. */
  picksSeveral?: boolean;
}

/** A dialog with a search box over a list. Enter picks the only row that is left. */
export function Picker<Row extends { id: string }>({
  title,
  onPick,
  onClose,
  exclude,
  picksSeveral,
  label,
  find,
  renderRow,
}: PickerProps<Row> & {
  label: string;
  find: (text: string) => Row[] | Found<Row>;
  renderRow: (row: Row, onPress: () => void) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const excluded = new Set(exclude);
  const list = useRef<SearchableListHandle>(null);
  function pick(row: Row) {
    onPick(row);
    if (picksSeveral) list.current?.startOver();
  }
  return (
    <Dialog title={title} onClose={onClose} holdsList>
      <SearchableList
        ref={list}
        label={label}
        find={(text) =>
          mapFound(asFound(find(text)), (rows) => rows.filter(({ id }) => !excluded.has(id)))
        }
        renderRow={(row) => renderRow(row, () => pick(row))}
        whenEmpty={<Placeholder icon="search" title={t('directory.nothingToPick')} />}
        onOnlyRow={pick}
        autoFocus
      />
      {picksSeveral && <Button label={t('directory.donePicking')} onPress={onClose} />}
    </Dialog>
  );
}
