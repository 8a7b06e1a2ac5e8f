import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { syncReply } from '@church-directory/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();

async function largeChurch(lastName) {
  const church = await server.church();
  await church.write(({ tx, churchId }) =>
    tx.person.createMany({
      data: Array.from({ length: 300 }, (_, serial) => ({
        churchId,
        firstName: `Zoë 😀 ${serial}`,
        lastName,
        address: '1 Hidden Lane',
      })),
    }),
  );
  return church;
}

async function syncOf(user, accepted) {
  const { rawPayload, headers } = await server.app.inject({
    url: '/sync',
    headers: { authorization: `Bearer ${user.tokens.accessToken}`, 'accept-encoding': accepted },
  });
  const encoding = headers['content-encoding'];
  const unpack = { gzip: gunzipSync, br: brotliDecompressSync }[encoding] ?? ((bytes) => bytes);
  return { encoding, body: JSON.parse(unpack(rawPayload)) };
}

test('devices that sync at the same moment each get what they would have got alone', async () => {
  const [ours, theirs] = [await largeChurch('Ruiz'), await largeChurch('Okafor')];
  const users = [
    ours.admin,
    await ours.addMember(),
    await ours.addMember(),
    await theirs.addMember(),
  ];
  await ours.admin.post('/admin/announcements', { title: 'Picnic', body: 'On Sunday' });
  const alone = [];
  for (const user of users) alone.push(syncReply.parse((await user.get('/sync')).body));

  const together = await Promise.all([...users, ...users].map((user) => syncOf(user, 'gzip, br')));
  expect(together.map(({ body }) => body)).toEqual([...alone, ...alone]);
  expect(JSON.stringify(together[1])).not.toContain('Hidden Lane');
});

test('devices that hold different stamps and sync at once each get all that they lack', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const steps = [];
  for (let step = 0; step < 6; step++) {
    const { stamp } = (await member.get('/sync')).body;
    steps.push({ stamp, added: (await church.addPerson()).id });
  }
  const order = [3, 5, 0, 4, 1, 2];
  const replies = await Promise.all(
    order.map((step) => member.get(`/sync?since=${steps[step].stamp}`)),
  );
  for (const [turn, { body }] of replies.entries()) {
    const lacking = steps.slice(order[turn]).map(({ added }) => added);
    expect(body.full).toBe(false);
    expect(body.people.map(({ id }) => id)).toEqual(expect.arrayContaining(lacking));
  }
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['br;q=1.0, gzip;q=0.9', 'gzip'],
  ['br, gzip;q=0', 'br'],
  ['identity', undefined],
])('a large reply to one who accepts "%s" is sent as %s', async (accepted, encoding) => {
  const { admin } = await largeChurch('Ruiz');
  expect(await syncOf(admin, accepted)).toEqual({
    encoding,
    body: (await admin.get('/sync')).body,
  });
});
