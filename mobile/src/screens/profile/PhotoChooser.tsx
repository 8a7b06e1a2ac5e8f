import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { messageOf } from '@/api/ApiError';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Photo } from '@/components/directory/Photo';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { SchemaForm } from '@/hooks/useSchemaForm';
import { pickPhoto } from '@/platform/pickPhoto';
import type { Draft, DraftValues, PhotoKind } from './draft';

interface PhotoChooserProps {
  form: SchemaForm<DraftValues, Draft>;
  kind: PhotoKind;
  currentUrl: string | null;
}

export function PhotoChooser({ form, kind, currentUrl }: PhotoChooserProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.fields.control, name: kind });
  const choose = useAction(async () => {
    form.fields.clearErrors(kind);
    await pickPhoto().then(
      (picked) => picked && field.onChange(picked),
      (error: unknown) => form.fields.setError(kind, { message: messageOf(error) }),
    );
  });
  const label = t(`profile.${kind}`);
  return (
    <Column gap="sm" style={styles.chooser}>
      <Text look="label">{label}</Text>
      {field.value || currentUrl ? (
        <Photo label={label} photoUrl={currentUrl} localUri={field.value || undefined} />
      ) : null}
      {fieldState.error?.message ? (
        <Banner mood="danger" message={fieldState.error.message} />
      ) : null}
      <Button
        kind="secondary"
        icon="image"
        label={t(`profile.choose.${kind}`)}
        isBusy={choose.isBusy}
        onPress={choose.run}
      />
      {field.value ? (
        <Button kind="plain" label={t(`profile.undo.${kind}`)} onPress={() => field.onChange('')} />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ chooser: { flexGrow: 1, flexBasis: 240, maxWidth: 356 } });
