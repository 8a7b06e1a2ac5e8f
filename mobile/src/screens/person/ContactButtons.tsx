import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toasts';
import { hasAppFor } from '@/platform/contactApps';
import { reportUnexpected } from '@/platform/reportError';
import { contactLinks } from './contactLinks';

const icons = { call: 'phone', text: 'message-circle', email: 'mail' } as const;

interface ContactProps {
  /** The number, or the e-mail address. */
  address: string;
  style?: StyleProp<ViewStyle>;
}

/** `undefined` until the device has answered. */
function useHasAppFor(link: string): boolean | undefined {
  const [hasApp, setHasApp] = useState<boolean>();
  useEffect(() => void hasAppFor(link).then(setHasApp), [link]);
  return hasApp;
}

/** Shows only where the device has an app for it. */
export function ContactButton({
  way,
  address,
  ...props
}: ContactProps & { way: keyof typeof contactLinks; 'aria-label'?: string }): ReactElement | null {
  const { t } = useTranslation();
  const link = contactLinks[way](address);
  return useHasAppFor(link) ? (
    <Button
      kind={way === 'call' ? 'primary' : 'secondary'}
      icon={icons[way]}
      label={t(`person.contact.${way}`)}
      onPress={() => void openURL(link).catch(() => toast(t('person.notOpened'), 'danger'))}
      {...props}
    />
  ) : null;
}

/** Call and Text, or Copy on a device that cannot call. `name` tells several people's buttons apart. */
export function PhoneButtons({
  address: phone,
  name,
  style,
}: ContactProps & { name?: string }): ReactElement {
  const { t } = useTranslation();
  const canCall = useHasAppFor(contactLinks.call(phone));
  const shared = (action: 'call' | 'text' | 'copy') => ({
    style,
    'aria-label': name && t(`person.contactNamed.${action}`, { name }),
  });

  async function copy() {
    if (await setStringAsync(phone).catch(reportUnexpected)) toast(t('person.copied', { phone }));
    else toast(t('person.notCopied'), 'danger');
  }

  return (
    <>
      <ContactButton way="call" address={phone} {...shared('call')} />
      <ContactButton way="text" address={phone} {...shared('text')} />
      {canCall === false && (
        <Button
          kind="secondary"
          icon="copy"
          label={t('person.contact.copy')}
          onPress={() => void copy()}
          {...shared('copy')}
        />
      )}
    </>
  );
}
