import type { SocialReturn } from '@church-directory/core';
import { t } from 'i18next';
import { ApiError } from '@/api/ApiError';
import type { Authorization } from '@/api/authorizationRequest';
import { fetchSocialProvider, proveSocialSignIn } from '@/api/signIn';
import { statePrefix, visitProvider } from '@/platform/providerVisit';
import { storage } from '@/platform/storage';
import { signIn } from './session';

// Stored, because the page or the app may be gone by the time the provider answers.
const KEY = 'authorization';

export async function beginSocialSignIn(): Promise<SocialReturn | null> {
  const [provider, { prepareAuthorization }] = await Promise.all([
    fetchSocialProvider(),
    import('@/api/authorizationRequest'),
  ]);
  const authorization = await prepareAuthorization(provider, statePrefix);
  await storage.set(KEY, JSON.stringify(authorization));
  return visitProvider(authorization.url);
}

/** Only an answer to this device's own request counts. */
export async function finishSocialSignIn({ code, state }: SocialReturn): Promise<void> {
  const asked = JSON.parse((await storage.get(KEY)) ?? 'null') as Authorization | null;
  await storage.remove([KEY]);
  if (!code || !asked || asked.state !== state) {
    throw new ApiError(400, { code: 'social_refused', message: t('signIn.socialUnfinished') });
  }
  await signIn(
    await proveSocialSignIn({ code, codeVerifier: asked.codeVerifier, nonce: asked.nonce }),
  );
}
