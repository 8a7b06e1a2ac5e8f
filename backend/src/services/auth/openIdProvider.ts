import type { SocialProof, SocialProvider } from '@church-directory/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Context } from '../../context';
import { OperatorError } from '../../operatorError';
import { found, Refusal } from '../../refusal';

type Settings = NonNullable<Config['oidc']>;

const TIMEOUT_MS = 4000;

const discoveryDocument = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url({ protocol: /^https?$/ }),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
  token_endpoint_auth_methods_supported: z.array(z.string()).default(['client_secret_basic']),
});

type Discovery = z.infer<typeof discoveryDocument> & { keys: JWTVerifyGetKey };

const discovered = new WeakMap<Settings, Discovery>();

async function ask(url: string, init?: RequestInit): Promise<unknown> {
  try {
    const reply = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (reply.status >= 500)
      throw new OperatorError(`The OpenID provider answered ${reply.status}`);
    return await reply.json();
  } catch (cause) {
    throw new Refusal('provider_unavailable', { cause });
  }
}

/** Asked at first use rather than at start, so that e-mail sign-in never waits for the provider. */
async function discover(settings: Settings): Promise<Discovery> {
  const known = discovered.get(settings);
  if (known) return known;
  const bare = (url: string) => url.replace(/\/$/, '');
  const { data } = discoveryDocument.safeParse(
    await ask(`${bare(settings.issuer)}/.well-known/openid-configuration`),
  );
  if (!data || bare(data.issuer) !== bare(settings.issuer)) {
    throw new Refusal('provider_unavailable', {
      cause: new OperatorError('OIDC_ISSUER does not lead to an OpenID provider of that name'),
    });
  }
  const discovery = {
    ...data,
    keys: createRemoteJWKSet(new URL(data.jwks_uri), { timeoutDuration: TIMEOUT_MS }),
  };
  discovered.set(settings, discovery);
  return discovery;
}

/** One address for browsers and phones alike, since many providers accept no app scheme. */
function redirectUri(config: Config): string {
  return `${config.publicUrl}/auth/social/return`;
}

export async function describeProvider({ config }: Context): Promise<SocialProvider> {
  const settings = found(config.oidc);
  const { authorization_endpoint: authorizationEndpoint } = await discover(settings);
  return { authorizationEndpoint, clientId: settings.clientId, redirectUri: redirectUri(config) };
}

async function redeem(
  config: Config,
  provider: Discovery,
  proof: { code: string; codeVerifier: string },
): Promise<string> {
  const { clientId, clientSecret } = found(config.oidc);
  const headers = new Headers();
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    code: proof.code,
    code_verifier: proof.codeVerifier,
    redirect_uri: redirectUri(config),
    client_id: clientId,
  });
  if (
    clientSecret &&
    provider.token_endpoint_auth_methods_supported.includes('client_secret_post')
  ) {
    body.set('client_secret', clientSecret);
  } else if (clientSecret) {
    headers.set(
      'authorization',
      `Basic ${btoa([clientId, clientSecret].map(encodeURIComponent).join(':'))}`,
    );
  }
  const reply = await ask(provider.token_endpoint, { method: 'POST', headers, body });
  const { data } = z
    .object({ id_token: z.string().optional(), error: z.string().optional() })
    .safeParse(reply);
  if (data?.error === 'invalid_client') {
    throw new Refusal('provider_unavailable', {
      cause: new OperatorError('The OpenID provider refuses OIDC_CLIENT_ID or OIDC_CLIENT_SECRET'),
    });
  }
  if (!data?.id_token) throw new Refusal('social_refused');
  return data.id_token;
}

/** What the provider says of the user, once signature, issuer, audience, expiry and nonce hold. */
export async function verifiedClaims(
  { config, clock }: Context,
  proof: SocialProof,
): Promise<JWTPayload> {
  const settings = found(config.oidc);
  const provider = await discover(settings);
  const idToken = 'code' in proof ? await redeem(config, provider, proof) : proof.idToken;
  const { payload } = await jwtVerify(idToken, provider.keys, {
    issuer: provider.issuer,
    audience: settings.clientId,
    requiredClaims: ['sub', 'exp'],
    currentDate: clock(),
    clockTolerance: 60,
  }).catch((cause: unknown) => {
    const isTokenAtFault =
      cause instanceof errors.JOSEError && !(cause instanceof errors.JWKSTimeout);
    throw isTokenAtFault
      ? new Refusal('social_refused')
      : new Refusal('provider_unavailable', { cause });
  });
  if ('code' in proof && payload.nonce !== proof.nonce) throw new Refusal('social_refused');
  return payload;
}
