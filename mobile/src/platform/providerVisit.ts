import {
  PHONE_RETURN_URL,
  PHONE_STATE_PREFIX,
  socialReturn,
  type SocialReturn,
} from '@church-directory/core';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export const statePrefix: string = PHONE_STATE_PREFIX;

/** Shows the provider's page. Answers with what it sent back, or `null` if the user closed it. */
export async function visitProvider(url: string): Promise<SocialReturn | null> {
  const result = await WebBrowser.openAuthSessionAsync(url, PHONE_RETURN_URL);
  return result.type === 'success'
    ? socialReturn.parse(Linking.parse(result.url).queryParams)
    : null;
}
