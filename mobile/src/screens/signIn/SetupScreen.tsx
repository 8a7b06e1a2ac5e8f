import { setupRequest } from '@church-directory/core';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setUpChurch } from '@/api/signIn';
import { Button } from '@/components/ui/Button';
import { WelcomePage } from '@/components/ui/WelcomePage';
import { FormSubmit, FormText, keypads } from '@/components/form/FormFields';
import { FormTimeZone } from '@/components/form/FormTimeZone';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/routes';
import { signIn } from '@/stores/session/session';
import { useSignInOptions } from './useSignInOptions';

const schema = setupRequest.omit({ token: true });

export function SetupScreen({ route, navigation }: ScreenProps<'Setup'>): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaults: {
      churchName: '',
      timeZone: getCalendars()[0].timeZone ?? '',
      firstName: '',
      lastName: '',
      email: '',
    },
    onSubmit: async (details) =>
      signIn(await setUpChurch({ ...details, token: route.params?.token ?? '' })),
  });
  const options = useSignInOptions();
  const toSignIn = (
    <Button kind="plain" label={t('signIn.toSignIn')} onPress={() => navigation.popTo('SignIn')} />
  );
  // Once this form has been sent, the church may be its own, and Retry must stay within reach.
  if (options?.hasChurch && !form.isSubmitting && !form.failure) {
    return (
      <WelcomePage title={t('screens.Setup')}>
        <Banner mood="warning" message={t('signIn.setupDone')} />
        {toSignIn}
      </WelcomePage>
    );
  }
  return (
    <WelcomePage title={t('screens.Setup')}>
      <Text>{t('signIn.setupIntro')}</Text>
      <FormText
        form={form}
        name="churchName"
        label={t('signIn.churchName')}
        autoFocus
        {...keypads.name}
      />
      <FormTimeZone form={form} name="timeZone" />
      <FormText
        form={form}
        name="firstName"
        label={t('common.field.firstName')}
        autoComplete="given-name"
        {...keypads.name}
      />
      <FormText
        form={form}
        name="lastName"
        label={t('common.field.lastName')}
        autoComplete="family-name"
        {...keypads.name}
      />
      <FormText
        form={form}
        name="email"
        label={t('common.field.email')}
        hint={t('signIn.setupEmailHint')}
        autoComplete="email"
        {...keypads.email}
      />
      <FormSubmit form={form} label={t('signIn.createChurch')} />
      {form.failure ? toSignIn : null}
    </WelcomePage>
  );
}
