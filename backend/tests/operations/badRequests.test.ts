import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { newEmail, startTestServer } from '../support/server';

const server = await startTestServer({
  PUBLIC_URL: 'https://directory.example.org',
  TRUST_PROXY: '127.0.0.1',
});
const { paths } = (await server.anonymous.get('/openapi.json')).body;
const routes = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ path, method, operation })),
);
const takingJson = routes.filter(
  ({ operation }) => operation.requestBody?.content['application/json'],
);
const JSON_TYPE = { 'content-type': 'application/json' };

function expectRefusal(reply, statuses, what) {
  expect(statuses, what).toContain(reply.status);
  expect(reply.body, what).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  expect(reply.raw.length, what).toBeLessThan(5000);
}

test.each([
  ['oversized', `{"name":"${'x'.repeat(1_100_000)}"}`, [413]],
  ['deeply nested', `${'['.repeat(200_000)}${']'.repeat(200_000)}`, [400]],
  ['malformed', '{"name": ', [400]],
  ['prototype-changing', '{"__proto__":{"role":"admin"}}', [400]],
])('every route refuses a %s body in the one error format', async (_kind, body, statuses) => {
  const { admin } = await server.church();
  expect(takingJson.length).toBeGreaterThan(4);
  for (const { method, path } of takingJson) {
    const reply = await admin[method](path.replace(/\{.*?\}/g, 'x'), body, JSON_TYPE);
    expectRefusal(reply, statuses, `${method} ${path}`);
  }
});

test('no field of any route fails on a value of the wrong kind', async () => {
  const { admin } = await server.church();
  const values = [
    `${'{"a":'.repeat(100_000)}1${'}'.repeat(100_000)}`,
    `[${'0,'.repeat(200_000)}0]`,
    '"a\\u0000b"',
    '"\\ud800"',
    '1e400',
  ];
  for (const { method, path, operation } of takingJson) {
    const { properties = {} } = operation.requestBody.content['application/json'].schema;
    for (const value of values) {
      const body = `{${Object.keys(properties).map((field) => `"${field}":${value}`)}}`;
      const reply = await admin[method](path.replace(/\{.*?\}/g, 'x'), body, JSON_TYPE);
      const what = `${method} ${path} ${value.slice(0, 12)}`;
      expect(reply.status, what).toBeLessThan(500);
      expect(reply.raw.length, what).toBeLessThan(5000);
    }
  }
});

test('no route fails on an id that no database could hold', async () => {
  const { admin } = await server.church();
  for (const { method, path } of routes.filter((route) => route.path.includes('{'))) {
    for (const id of ['%00', '%ff', 'x'.repeat(5000)]) {
      const reply = await admin[method](
        path.replace(/\{.*?\}/g, id),
        method === 'get' ? undefined : {},
      );
      expectRefusal(reply, [400, 404], `${method} ${path} ${id.slice(0, 5)}`);
    }
  }
  expectRefusal(await admin.get('/%ff'), [400]);
  expectRefusal(await admin.get('/nowhere'), [404]);
});

test('broken HTTP and huge headers get the one error format too', async () => {
  await server.app.listen({ port: 0, host: '127.0.0.1' });
  for (const [request, code] of [
    ['HELLO\r\n\r\n', 'unreadable'],
    [`GET /health HTTP/1.1\r\nhost: x\r\ncookie: ${'x'.repeat(17_000)}\r\n\r\n`, 'too_large'],
  ]) {
    const socket = connect(server.app.server.address().port, '127.0.0.1');
    await once(socket, 'connect');
    socket.write(request);
    expect(JSON.parse((await text(socket)).split('\r\n\r\n')[1])).toMatchObject({ code });
  }
});

test('replies and refusals carry the security headers, and the page may ask no other host', async () => {
  for (const path of ['/health', '/me', '/nowhere']) {
    const { headers } = await server.anonymous.get(path);
    expect(headers).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    const policy = headers['content-security-policy'];
    expect(policy).toContain("default-src 'self';");
    expect(policy).toContain("frame-ancestors 'none'");
    expect(policy).not.toMatch(/https?:|\*|unsafe-eval/);
  }
});

test('limits count the address that a trusted proxy forwards, and nobody else can choose theirs', async () => {
  async function used(remoteAddress, forwardedFor) {
    const { headers } = await server.app.inject({
      method: 'POST',
      url: '/auth/otp/verify',
      payload: { email: newEmail(), code: '000000' },
      remoteAddress,
      headers: { 'x-forwarded-for': forwardedFor },
    });
    return headers['x-ratelimit-limit'] - headers['x-ratelimit-remaining'];
  }
  expect(await used('127.0.0.1', '192.0.2.1')).toBe(1);
  expect(await used('127.0.0.1', '192.0.2.2')).toBe(1);
  expect(await used('127.0.0.1', '192.0.2.3, 192.0.2.1')).toBe(2);
  expect(await used('192.0.2.9', '192.0.2.4')).toBe(1);
  expect(await used('192.0.2.9', '192.0.2.5')).toBe(2);
});
