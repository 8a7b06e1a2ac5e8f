import { problem } from '@church-directory/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { fetchSignInOptions } from '@/api/signIn';
import { FormSubmit, FormText, keypads } from '@/components/form/FormFields';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { saveTokens } from '@/platform/credentials';
import { changeDeviceSettings } from '@/stores/deviceSettings';

/** Takes a bare host, or any link into the web app. */
const ADDRESS = /^(https?:\/\/)?([a-z0-9.-]+(?::\d+)?)(?:[/?#].*)?$/;

const schema = z.object({
  address: z
    .string()
    .trim()
    .toLowerCase()
    .regex(ADDRESS, problem('serverAddress'))
    .transform((typed) =>
      typed.replace(
        ADDRESS,
        (_all, scheme: string | undefined, host: string) => (scheme ?? 'https://') + host,
      ),
    ),
});

/** Phones only: a browser is already at its server. */
export function ServerStep(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaults: { address: '' },
    async onSubmit({ address }) {
      await fetchSignInOptions(address);
      // One server's token must never be sent to another.
      await saveTokens({});
      await changeDeviceSettings({ serverAddress: address, owesSignOut: false });
    },
  });
  return (
    <>
      <Text>{t('signIn.serverIntro')}</Text>
      <FormText
        form={form}
        name="address"
        label={t('signIn.serverAddress')}
        placeholder="directory.example.org"
        inputMode="url"
        {...keypads.exact}
      />
      <FormSubmit form={form} label={t('signIn.continue')} />
    </>
  );
}
