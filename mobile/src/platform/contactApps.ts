import { canOpenURL } from 'expo-linking';

/** Whether the device has an app for this `tel:`, `sms:` or `mailto:` link. */
export function hasAppFor(link: string): Promise<boolean> {
  return canOpenURL(link).catch(() => false);
}
