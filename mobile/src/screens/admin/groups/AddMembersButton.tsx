import { fullName, type Person } from '@church-directory/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/ApiError';
import { setMembership } from '@/api/editors';
import { PersonPicker } from '@/components/directory/pickers/PersonPicker';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toasts';

/** Its picker stays open, and takes the next pick while the last is still being saved. */
export function AddMembersButton({
  groupId,
  memberIds,
}: {
  groupId: string;
  memberIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [savingIds, setSavingIds] = useState<string[]>([]);
  const label = t('editors.addMember');

  async function add(person: Person): Promise<void> {
    const name = fullName(person);
    setSavingIds((ids) => [...ids, person.id]);
    try {
      await setMembership(groupId, person.id);
      toast(t('editors.membership.added', { name }));
    } catch (error) {
      // The failure must not hide behind the picker.
      setOpen(false);
      toast(`${t('editors.membership.notAdded', { name })} ${messageOf(error)}`, 'danger');
    }
    setSavingIds((ids) => ids.filter((id) => id !== person.id));
  }

  return (
    <>
      <Button kind="secondary" icon="plus" label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <PersonPicker
          title={label}
          picksSeveral
          exclude={[...memberIds, ...savingIds]}
          onPick={(person) => void add(person)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
