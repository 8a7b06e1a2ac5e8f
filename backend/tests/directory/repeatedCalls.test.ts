import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { copyOf, entriesOf, ok } from './support';

const server = await startTestServer();
const withKey = (key) => ({ 'idempotency-key': key });

const creations = {
  people: () => ['/admin/people', { firstName: 'Eva', lastName: 'Stone' }, 'firstName'],
  families: ({ id }) => ['/admin/families', { name: 'Stone', personId: id }, 'name'],
  groups: () => ['/admin/groups', { name: 'Choir', type: 'team' }, 'name'],
  milestones: ({ id }) => [
    `/admin/people/${id}/milestones`,
    { label: 'Confirmed', date: '2001-05-06' },
    'label',
  ],
};

test.each(Object.keys(creations))(
  'a repeated call adds to the %s once, whatever it says, and another key adds again',
  async (table) => {
    const church = await server.church();
    const [path, body, textField] = creations[table]((await church.addMember()).person);
    const send = (key, values) => ok(church.admin.post(path, { ...body, ...values }, withKey(key)));
    const count = async () => (await copyOf(church.admin))[table].length;
    const before = await count();

    const [first, second] = await Promise.all([send('one'), send('one')]);
    expect(second).toEqual(first);
    expect(first.id).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
    expect(await count()).toBe(before + 1);
    expect((await entriesOf(church)).filter(({ what }) => /^create/.test(what))).toHaveLength(1);

    expect(await send('one', { [textField]: 'Other' })).toEqual(first);
    await send('two');
    expect(await count()).toBe(before + 2);
  },
);

test('the same key and values in another church make that church’s own record', async () => {
  const [path, body] = creations.people();
  const send = async () => ok((await server.church()).admin.post(path, body, withKey('one')));
  expect((await send()).id).not.toBe((await send()).id);
});

test('a repeated edit is not taken for another admin’s, and is logged once', async () => {
  const church = await server.church();
  const { id, version } = (await church.addMember()).person;
  const edit = (phone) => church.admin.patch(`/admin/people/${id}`, { phone, version });
  const saved = await ok(edit('5550199'));
  expect(await ok(edit('5550199'))).toEqual(saved);
  expect(await entriesOf(church)).toHaveLength(1);
  expect((await edit('5550155')).body.code).toBe('edited_meanwhile');
});
