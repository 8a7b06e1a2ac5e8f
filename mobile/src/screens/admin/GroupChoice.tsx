import type { Group } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupPicker } from '@/components/directory/pickers/GroupPicker';
import { Choice } from '@/components/form/Choice';

/** Everyone, which is `null`, or one group. */
export function GroupChoice({
  label,
  group,
  onChange,
}: {
  label: string;
  group: Group | null;
  onChange: (group: Group | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Choice
        label={label}
        options={[
          { value: 'everyone', label: t('announce.everyone') },
          { value: 'group', label: group?.name ?? t('announce.oneGroup') },
        ]}
        value={group ? 'group' : 'everyone'}
        onChange={(choice) => (choice === 'group' ? setPicking(true) : onChange(null))}
      />
      {isPicking && (
        <GroupPicker
          title={t('announce.chooseGroup')}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            onChange(picked);
            setPicking(false);
          }}
        />
      )}
    </>
  );
}
