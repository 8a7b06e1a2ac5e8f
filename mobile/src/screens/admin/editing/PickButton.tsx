import { useState, type ComponentType, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import type { PickerProps } from '@/components/directory/pickers/Picker';
import { useAction } from '@/hooks/useAction';

interface PickButtonProps<Row> {
  label: string;
  icon?: IconName;
  picker: ComponentType<PickerProps<Row>>;
  exclude: readonly string[];
  onPick: (row: Row) => Promise<unknown> | void;
}

/** Opens a picker, and is busy while the pick is being saved. */
export function PickButton<Row>({
  label,
  icon = 'plus',
  picker: Picker,
  exclude,
  onPick,
}: PickButtonProps<Row>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const pick = useAction(async (row: Row) => {
    setOpen(false);
    await onPick(row);
  });
  return (
    <>
      <Button
        kind="secondary"
        icon={icon}
        label={label}
        isBusy={pick.isBusy}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Picker title={label} exclude={exclude} onPick={pick.run} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
