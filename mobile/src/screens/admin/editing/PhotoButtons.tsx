import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removePhoto, setPhoto, type PhotoOwner } from '@/api/editors';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { useAction } from '@/hooks/useAction';
import { pickPhoto } from '@/platform/pickPhoto';
import { RemoveButton } from './RemoveButton';

export function PhotoButtons({
  owner,
  hasPhoto,
}: {
  owner: PhotoOwner;
  hasPhoto: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const choose = useAction(async () => {
    const photo = await pickPhoto();
    if (!photo) return;
    await setPhoto(owner, photo);
    toast(t('common.saved'));
  });
  return (
    <Row wrap>
      <Button
        kind="secondary"
        icon="camera"
        label={t(hasPhoto ? 'editors.photo.replace' : 'editors.photo.add')}
        isBusy={choose.isBusy}
        onPress={choose.run}
      />
      {hasPhoto && (
        <RemoveButton
          isIcon
          label={t('editors.photo.remove')}
          question={t('editors.photo.removeQuestion')}
          consequence={t('editors.cannotUndo')}
          remove={() => removePhoto(owner)}
        />
      )}
    </Row>
  );
}
