import { createHash, randomUUID } from 'node:crypto';
import { generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../src/app';
import { describeForLog } from '../../src/errorLog';
import { startOpenId } from '../support/openId';
import { apiClient, newEmail, START, startTestServer } from '../support/server';

const NOW = Date.parse(START) / 1000;
const provider = await startOpenId();
const server = await startTestServer(provider.settings);
const { anonymous } = server;
afterAll(provider.stop);

const claimsOf = (changes = {}) => ({
  sub: randomUUID(),
  email: newEmail(),
  email_verified: true,
  iat: NOW,
  nbf: NOW,
  exp: NOW + 600,
  ...changes,
});

/** Does what the app does: visits the provider with a PKCE challenge, then hands over the code. */
async function signIn(claims, proofChanges = {}) {
  provider.claims = claims;
  const { authorizationEndpoint, clientId, redirectUri } = (await anonymous.get('/auth/social'))
    .body;
  const [codeVerifier, nonce] = [randomUUID().repeat(2), randomUUID()];
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: clientId,
    redirect_uri: redirectUri,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    nonce,
  });
  const sentBack = await fetch(`${authorizationEndpoint}?${query}`, { redirect: 'manual' });
  const code = new URL(sentBack.headers.get('location')).searchParams.get('code');
  return anonymous.post('/auth/social', { code, codeVerifier, nonce, ...proofChanges });
}

const userOf = async ({ body }) =>
  (await anonymous.get('/me', undefined, { authorization: `Bearer ${body.accessToken}` })).body
    .user;

test('a verified address joins the user who has it, and the identity then stays with them', async () => {
  const { admin } = await server.church();
  const claims = claimsOf({ email: admin.email.toUpperCase() });
  expect((await userOf(await signIn(claims))).id).toBe(admin.id);
  expect((await userOf(await signIn({ ...claims, email: newEmail() }))).id).toBe(admin.id);
});

test('a newcomer becomes an applicant', async () => {
  expect(await userOf(await signIn(claimsOf()))).toMatchObject({
    status: 'applicant',
    churchId: null,
  });
});

test.each([false, 'false', undefined])(
  'an address verified as %s joins no one',
  async (email_verified) => {
    const { admin } = await server.church();
    expect(await signIn(claimsOf({ email: admin.email, email_verified }))).toMatchObject({
      status: 400,
      body: { code: 'email_unverified' },
    });
  },
);

test.each([
  ['a wrong audience', { aud: 'another-app' }, {}],
  ['a wrong issuer', { iss: 'https://issuer.example.org' }, {}],
  ['an expired token', { exp: NOW - 120 }, {}],
  ['a wrong nonce', {}, { nonce: 'other' }],
  ['a wrong PKCE verifier', {}, { codeVerifier: 'x'.repeat(64) }],
])('%s is refused', async (_case, claims, proof) => {
  expect(await signIn(claimsOf(claims), proof)).toMatchObject({
    status: 400,
    body: { code: 'social_refused' },
  });
});

test("an ID token is taken only with the provider's signature", async () => {
  const claims = claimsOf({ aud: 'directory', iss: provider.settings.OIDC_ISSUER });
  const { privateKey } = await generateKeyPair('RS256');
  const tokens = [
    await provider.server.issuer.buildToken({
      scopesOrTransform: (_header, payload) => Object.assign(payload, claims),
    }),
    await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey),
    new UnsecuredJWT(claims).encode(),
    'no token',
  ];
  const replies = await Promise.all(
    tokens.map((idToken) => anonymous.post('/auth/social', { idToken })),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 400, 400, 400]);
});

test('a provider that fails gives a 503', async () => {
  provider.server.service.once('beforeResponse', (response) => (response.statusCode = 502));
  expect(await signIn(claimsOf())).toMatchObject({
    status: 503,
    body: { code: 'provider_unavailable' },
  });
});

test('an invited address that the provider has verified goes straight in', async () => {
  const church = await server.church();
  const { id, email } = await church.addPerson({ email: newEmail() });
  await church.admin.post('/admin/invitations', { personIds: [id] });
  expect(await userOf(await signIn(claimsOf({ email })))).toMatchObject({ personId: id });
});

test("the provider's reason for a refusal is logged, without the address that it quotes", async () => {
  let log = '';
  const app = await createApp(server.context, {
    level: 'warn',
    serializers: { err: describeForLog },
    stream: { write: (line) => (log += line) },
  });
  onTestFinished(() => app.close());
  const logged = apiClient(app);
  await logged.get('/auth/social/return?error=denied&error_description=ana@example.org+is+blocked');
  await logged.post('/auth/social', { code: 'c', codeVerifier: 'v'.repeat(64), nonce: 'n' });
  expect(log).toContain('denied (address) is blocked');
  expect(log).toContain('invalid_request code_challenge required');
});

test('the return address leads only to the web app or the phone app', async () => {
  const target = async (query) =>
    (await anonymous.get(`/auth/social/return?${query}`)).headers.location;
  expect(await target('code=a%26b&state=web.1&next=//example.org')).toBe(
    '/sign-in?code=a%26b&state=web.1',
  );
  expect(await target('error=access_denied&state=phone.1')).toBe(
    'churchdirectory://sign-in?state=phone.1',
  );
});
