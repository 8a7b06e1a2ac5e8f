import { openURL } from 'expo-linking';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toasts';
import { hasAppFor } from '@/platform/contactApps';
import { contactLinks } from './contactLinks';

const icons = { call: 'phone', text: 'message-circle', email: 'mail' } as const;

/** Shows only where the device has an app for it. */
export function ContactButton({
  way,
  address,
}: {
  way: keyof typeof contactLinks;
  address: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const link = contactLinks[way](address);
  const [hasApp, setHasApp] = useState(false);
  useEffect(() => void hasAppFor(link).then(setHasApp), [link]);
  return hasApp ? (
    <Button
      kind={way === 'call' ? 'primary' : 'secondary'}
      icon={icons[way]}
      label={t(`directory.contact.${way}`)}
      onPress={() => void openURL(link).catch(() => toast(t('directory.notOpened'), 'danger'))}
      style={styles.button}
    />
  ) : null;
}

const styles = StyleSheet.create({ button: { minHeight: 52 } });
