import { expect, test } from 'vitest';
import { appendLog } from '../../src/services/write/churchWrite';
import { startTestServer } from '../support/server';

const server = await startTestServer();

const draft = (label, entity = 'person') => ({ action: 'create', entity, entityId: 'x', label });
const record = (church, actor, ...drafts) =>
  church.write((write) => appendLog(write, actor?.id ?? null, drafts));
const read = ({ admin }, query = {}) => admin.get(`/admin/log?${new URLSearchParams(query)}`);
const labels = async (church, query) =>
  (await read(church, query)).body.entries.map(({ label }) => label);

test('an entry says who did what and when, also on the church’s clock', async () => {
  const church = await server.church();
  const eva = await church.addMember({ role: 'admin', firstName: 'Eva', lastName: 'Paz' });
  const values = { before: { phone: null }, after: { phone: '5550100' } };
  await record(church, eva, { ...draft('Ana Ruiz'), action: 'update', ...values });

  expect((await read(church)).body).toEqual({
    entries: [
      {
        id: expect.stringMatching(/^\d+$/),
        actorUserId: eva.id,
        actorName: 'Eva Paz',
        action: 'update',
        entity: 'person',
        entityId: 'x',
        label: 'Ana Ruiz',
        ...values,
        erasedFields: [],
        deliveryStatus: null,
        at: '2027-01-06T15:00:00.000Z',
        churchTime: '2027-01-06T09:00',
      },
    ],
    next: null,
  });
});

test('an actor without a person is named by address, and an erased one not at all', async () => {
  const church = await server.church();
  for (const actor of [null, { id: 'erased' }, church.admin])
    await record(church, actor, draft(''));
  expect((await read(church)).body.entries).toMatchObject([
    { actorName: church.admin.email },
    { actorUserId: 'erased', actorName: null },
    { actorUserId: null, actorName: null },
  ]);
});

test('pages hold every entry once, newest first, though entries share a moment and new ones arrive', async () => {
  const church = await server.church();
  const written = Array.from({ length: 150 }, (_, index) => String(index));
  await record(church, church.admin, ...written.slice(0, 70).map((label) => draft(label)));
  server.passTime(1);
  await record(church, church.admin, ...written.slice(70).map((label) => draft(label)));

  const pages = [];
  for (let query = {}; query;) {
    const { entries, next } = (await read(church, query)).body;
    pages.push(entries.map(({ label }) => label));
    await record(church, church.admin, draft('newer'));
    query = next && { cursor: next };
  }
  expect(pages).toHaveLength(3);
  expect(pages.flat()).toEqual(written.reverse());
});

test('the filters by user and entity work alone and together, within one church', async () => {
  const [church, elsewhere] = [await server.church(), await server.church()];
  const eva = await church.addMember({ role: 'admin' });
  await record(church, church.admin, draft('a'), draft('b', 'group'));
  await record(church, eva, draft('c'), draft('d', 'group'));
  await record(elsewhere, elsewhere.admin, draft('e', 'group'));

  expect(await labels(church, { userId: eva.id })).toEqual(['d', 'c']);
  expect(await labels(church, { entity: 'group' })).toEqual(['d', 'b']);
  expect(await labels(church, { userId: eva.id, entity: 'person' })).toEqual(['c']);
  expect((await read(church, { userId: elsewhere.admin.id })).status).toBe(404);
});

test.each([
  ['America/Chicago', '2027-01-10', '2027-01-10T06:00Z', '2027-01-11T06:00Z'],
  ['America/Chicago', '2027-03-14', '2027-03-14T06:00Z', '2027-03-15T05:00Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-03T11:00Z', '2027-04-04T12:00Z'],
  ['Asia/Kathmandu', '2027-01-10', '2027-01-09T18:15Z', '2027-01-10T18:15Z'],
  // Days on which the clocks change at midnight.
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00Z', '2024-09-09T03:00Z'],
  ['America/Santiago', '2024-04-06', '2024-04-06T03:00Z', '2024-04-07T04:00Z'],
  ['America/Havana', '2024-11-03', '2024-11-03T04:00Z', '2024-11-04T05:00Z'],
])('in %s, the day %s runs from %s to %s', async (timeZone, day, start, end) => {
  const church = await server.church({ timeZone });
  const [first, after] = [Date.parse(start), Date.parse(end)];
  const moments = { before: first - 1, first, last: after - 1, after };
  await server.db.actionLog.createMany({
    data: Object.entries(moments).map(([label, at]) => ({
      ...draft(label),
      churchId: church.id,
      about: [],
      at: new Date(at),
    })),
  });
  expect(await labels(church, { from: day, to: day })).toEqual(['last', 'first']);
});

test('the widest dates and cursor are answered, and senseless ones refused', async () => {
  const church = await server.church();
  await record(church, church.admin, draft('a'));
  const cursor = `${'9'.repeat(13)}-${'9'.repeat(18)}`;
  expect(await labels(church, { from: '1000-01-01', to: '2999-12-31', cursor })).toEqual(['a']);
  for (const query of [{ from: '2027-02-30' }, { entity: 'cake' }, { cursor: `${cursor}9` }])
    expect(Object.keys((await read(church, query)).body.fields)).toEqual(Object.keys(query));
});
