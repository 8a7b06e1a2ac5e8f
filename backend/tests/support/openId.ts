import { OAuth2Server } from 'oauth2-mock-server';

/** A local OpenID provider that approves at once. Its ID tokens say whatever `claims` holds. */
export async function startOpenId() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;
  const provider = {
    server,
    claims: {},
    settings: {
      OIDC_ISSUER: server.issuer.url,
      OIDC_CLIENT_ID: 'directory',
      OIDC_CLIENT_SECRET: 'secret',
      OIDC_NAME: 'Example ID',
    },
    stop: () => server.stop(),
  };
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, provider.claims));
  return provider;
}
