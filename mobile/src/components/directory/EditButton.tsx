import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAdmin } from '@/hooks/useCopy';
import { Button } from '@/components/ui/Button';

/** Takes an admin to the editor of what is on screen. Members see nothing. */
export function EditButton({
  editor,
  id,
}: {
  editor: 'EditPerson' | 'EditFamily' | 'EditGroup';
  id: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useIsAdmin() ? (
    <Button
      kind="secondary"
      icon="edit-2"
      label={t('directory.edit')}
      onPress={() => navigation.navigate(editor, { id })}
    />
  ) : null;
}
