import { canOpenURL } from 'expo-linking';
import { reportUnexpected } from './reportError';

/** Whether the device has an app for this `tel:`, `sms:` or `mailto:` link. */
export function hasAppFor(link: string): Promise<boolean> {
  return canOpenURL(link).catch((error: unknown) => {
    reportUnexpected(error);
    return false;
  });
}
