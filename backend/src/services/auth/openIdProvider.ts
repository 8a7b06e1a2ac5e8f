import type { SocialProof, SocialProvider } from '@church-directory/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import * as openId from 'openid-client';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { OperatorError } from '../../operatorError';
import { found, Refusal } from '../../refusal';

type Settings = NonNullable<Config['oidc']>;
type CodeProof = Extract<SocialProof, { code: string }>;

const TIMEOUT_SECONDS = 4;
const CLOCK_TOLERANCE_SECONDS = 60;

const neededAddresses = z.object({
  authorization_endpoint: z.url({ protocol: /^https?$/ }),
  jwks_uri: z.url(),
});

interface Provider {
  metadata: openId.ServerMetadata;
  authorizationEndpoint: string;
  keys: JWTVerifyGetKey;
}

const discovered = new WeakMap<Settings, Provider>();

/** The user is told `code`, and the operator's log gets `reason`. */
export function providerRefusal(
  code: 'social_refused' | 'email_unverified' | 'provider_unavailable',
  reason: string,
): Refusal {
  return new Refusal(code, { cause: new OperatorError(`OpenID: ${reason}`) });
}

/** A provider's own words, short and without the addresses that some quote. */
export function reasonGiven(error: string, description = ''): string {
  return `${error} ${description}`
    .slice(0, 300)
    .replace(/\S*@\S*/g, '(address)')
    .trim();
}

/** Plain HTTP only where the operator named such an issuer. */
const transportOf = ({ issuer }: Settings) =>
  issuer.startsWith('http:') ? [openId.allowInsecureRequests] : [];

/** Asked at first use rather than at start, so that e-mail sign-in never waits for the provider. */
async function discover(settings: Settings): Promise<Provider> {
  const known = discovered.get(settings);
  if (known) return known;
  // The library would refuse an issuer that differs from the setting by a closing slash.
  const bare = (url: string) => url.replace(/\/$/, '');
  const document = new URL(`${bare(settings.issuer)}/.well-known/openid-configuration`);
  const options = { timeout: TIMEOUT_SECONDS, execute: transportOf(settings) };
  const metadata = await openId
    .discovery(document, settings.clientId, undefined, undefined, options)
    .then((configuration) => configuration.serverMetadata())
    .catch((cause: unknown) => {
      throw new Refusal('provider_unavailable', { cause });
    });
  const addresses = neededAddresses.safeParse(metadata).data;
  if (!addresses || bare(metadata.issuer) !== bare(settings.issuer)) {
    const reason = `OIDC_ISSUER does not lead to a provider of that name, but to ${metadata.issuer}`;
    throw providerRefusal('provider_unavailable', reason);
  }
  const provider = {
    metadata,
    authorizationEndpoint: addresses.authorization_endpoint,
    keys: createRemoteJWKSet(new URL(addresses.jwks_uri), {
      timeoutDuration: TIMEOUT_SECONDS * 1000,
    }),
  };
  discovered.set(settings, provider);
  return provider;
}

/** One address for browsers and phones alike, since many providers accept no app scheme. */
function redirectUri(config: Config): string {
  return `${config.publicUrl}/auth/social/return`;
}

export async function describeProvider({ config }: Context): Promise<SocialProvider> {
  const settings = found(config.oidc);
  const { authorizationEndpoint } = await discover(settings);
  return { authorizationEndpoint, clientId: settings.clientId, redirectUri: redirectUri(config) };
}

function clientOf({ config, clock }: Context, { metadata }: Provider): openId.Configuration {
  const settings = found(config.oidc);
  const { clientId, clientSecret } = settings;
  const withSecret = metadata.token_endpoint_auth_methods_supported?.includes('client_secret_post')
    ? openId.ClientSecretPost
    : openId.ClientSecretBasic;
  const timing = {
    [openId.clockSkew]: Math.round((clock().getTime() - Date.now()) / 1000),
    [openId.clockTolerance]: CLOCK_TOLERANCE_SECONDS,
  };
  const authentication = clientSecret ? withSecret(clientSecret) : openId.None();
  const client = new openId.Configuration(metadata, clientId, timing, authentication);
  client.timeout = TIMEOUT_SECONDS;
  for (const allow of transportOf(settings)) allow(client);
  return client;
}

function refusalOfExchange(cause: unknown): Refusal {
  const wrongClient = (reason: string) =>
    providerRefusal('provider_unavailable', `check OIDC_CLIENT_ID and its secret: ${reason}`);
  if (cause instanceof openId.WWWAuthenticateChallengeError) return wrongClient('invalid_client');
  if (cause instanceof openId.ResponseBodyError) {
    const reason = reasonGiven(cause.error, cause.error_description);
    return cause.error === 'invalid_client'
      ? wrongClient(reason)
      : providerRefusal('social_refused', reason);
  }
  // The library's own checks of the ID token. Their messages name a claim, never its value.
  const check = cause instanceof openId.ClientError && cause.cause instanceof Error && cause.cause;
  return check && 'code' in check && String(check.code).startsWith('OAUTH_')
    ? providerRefusal('social_refused', check.message)
    : new Refusal('provider_unavailable', { cause });
}

async function redeem(context: Context, provider: Provider, proof: CodeProof): Promise<string> {
  // The app passes on the code alone. With one provider, no other can have issued it.
  const answer = new URLSearchParams({ code: proof.code, iss: provider.metadata.issuer });
  const tokens = await openId
    .authorizationCodeGrant(
      clientOf(context, provider),
      new URL(`${redirectUri(context.config)}?${answer.toString()}`),
      { pkceCodeVerifier: proof.codeVerifier, expectedNonce: proof.nonce },
    )
    .catch((cause: unknown) => {
      throw refusalOfExchange(cause);
    });
  return tokens.id_token ?? '';
}

/** What the provider says of the user, once signature, issuer, audience, expiry and nonce hold. */
export async function verifiedClaims(context: Context, proof: SocialProof): Promise<JWTPayload> {
  const settings = found(context.config.oidc);
  const provider = await discover(settings);
  const idToken = 'code' in proof ? await redeem(context, provider, proof) : proof.idToken;
  const { payload } = await jwtVerify(idToken, provider.keys, {
    issuer: provider.metadata.issuer,
    audience: settings.clientId,
    requiredClaims: ['sub', 'exp'],
    currentDate: context.clock(),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((cause: unknown) => {
    throw cause instanceof errors.JOSEError && !(cause instanceof errors.JWKSTimeout)
      ? providerRefusal('social_refused', cause.message)
      : new Refusal('provider_unavailable', { cause });
  });
  return payload;
}
