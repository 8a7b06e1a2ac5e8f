import {
  futureDateProblems,
  personDetailFields,
  valuesAfter,
  type Family,
  type Person,
} from '@church-directory/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApiError } from '@/api/ApiError';
import type { ChangeRequestWrite } from '@/api/queuedWrites';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FormSubmit } from '@/components/form/FormFields';
import { PersonFields, personFormValues } from '@/components/form/PersonFields';
import { Row } from '@/components/ui/Stack';
import { toast } from '@/components/ui/Toasts';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useCopy';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { forgetUnstored, submitWrite } from '@/stores/queue/queue';
import { draftSchema, knownFields, requestFor } from './draft';
import { PhotoChooser } from './PhotoChooser';

export interface FormStart {
  person: Person;
  family: Family | undefined;
  /** A request that was made offline and then refused, to be edited. */
  refused: ChangeRequestWrite | undefined;
}

export function RequestForm({ person, family, refused }: FormStart): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const fields = knownFields(person);
  const form = useSchemaForm({
    schema: draftSchema,
    defaults: {
      ...personFormValues({ ...person, ...valuesAfter(refused?.changes ?? {}, person) }),
      photo: refused?.photo ?? '',
      familyPhoto: (family && refused?.familyPhoto) ?? '',
    },
    moreProblems: (draft) => futureDateProblems(draft, today),
    async onSubmit(draft) {
      const request = requestFor(person, draft);
      if (!request) throw new ApiError(400, { code: 'unchanged', message: t('profile.unchanged') });
      if ((await submitWrite(request)) === 'sent') toast(t('profile.sent'));
      if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
    },
  });
  useLeaveGuard(form);
  useEffect(() => forgetUnstored, []);

  return (
    <>
      <Text>{t('profile.intro')}</Text>
      <Card title={t('profile.photos')}>
        <Row wrap gap="lg" style={styles.choosers}>
          <PhotoChooser form={form} kind="photo" currentUrl={person.photoUrl} />
          {family && <PhotoChooser form={form} kind="familyPhoto" currentUrl={family.photoUrl} />}
        </Row>
        <Text look="caption">
          {t('profile.photoHint')}
          {family ? '' : ` ${t('profile.noFamily')}`}
        </Text>
      </Card>
      <Card title={t('profile.details')}>
        {fields.length < personDetailFields.length && (
          <Banner message={t('profile.hiddenOffline')} />
        )}
        <PersonFields form={form} only={fields} />
      </Card>
      <FormSubmit form={form} label={t('profile.send')} />
    </>
  );
}

const styles = StyleSheet.create({ choosers: { alignItems: 'flex-start' } });
