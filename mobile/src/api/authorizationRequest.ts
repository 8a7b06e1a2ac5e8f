import type { SocialProvider } from '@church-directory/core';
import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';

export interface Authorization {
  url: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

/** The address of the provider's page, and the secrets that tie its answer to this device. */
export async function prepareAuthorization(
  provider: SocialProvider,
  statePrefix: string,
): Promise<Authorization> {
  const [state, nonce] = [statePrefix + randomUUID(), randomUUID()];
  const request = new AuthRequest({
    ...provider,
    scopes: ['openid', 'email'],
    usePKCE: true,
    state,
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync(provider);
  return { url, state, nonce, codeVerifier: request.codeVerifier ?? '' };
}
