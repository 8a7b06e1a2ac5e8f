import { applySync, hideableFields, syncReply } from '@church-directory/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { resetEveryCopy } from '../../src/services/write/churchWrite';
import { startTestServer } from '../support/server';

const server = await startTestServer();

async function sync(user, copy = null) {
  const { body } = await user.get(copy ? `/sync?since=${copy.stamp}` : '/sync');
  return body;
}

const hide = (church, field, visible = false) =>
  church.write(({ tx, churchId }) => {
    const key = { churchId, field, role: 'member' };
    return tx.fieldVisibility.upsert({
      where: { churchId_field_role: key },
      create: { ...key, visible },
      update: { visible },
    });
  });

test('members get no address, no birth year and no archived people; admins get all', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const ana = await church.addPerson({ address: '12 Quince Lane', birthday: '1950-04-23' });
  await church.addPerson({ firstName: 'Gone', status: 'archived' });

  const forMember = await sync(member);
  expect(syncReply.parse(forMember)).toEqual(forMember);
  expect(JSON.stringify(forMember.people)).not.toMatch(/Quince|1950-|Gone|address/);
  expect(forMember.people.find(({ id }) => id === ana.id).birthday).toBe('--04-23');
  expect(JSON.stringify(await sync(church.admin))).toMatch(
    /(?=.*Quince)(?=.*1950-04-23)(?=.*Gone)/,
  );
});

test('a delta holds only what changed, in under 2 KB', async () => {
  const church = await server.church();
  const member = await church.addMember();
  const first = await sync(member);
  expect(await sync(member, first)).toMatchObject({ full: false, stamp: first.stamp, people: [] });

  const ana = await church.addPerson();
  const delta = await sync(member, first);
  expect(delta).toMatchObject({ full: false, people: [{ id: ana.id }] });
  expect(JSON.stringify(delta).length).toBeLessThan(2048);
});

test('the stamp rises even when the clock goes back', async () => {
  const church = await server.church();
  const first = await sync(church.admin);
  server.passTime(-60_000);
  await church.addPerson();
  expect((await sync(church.admin, first)).people).toHaveLength(1);
});

test('a server start, or a stamp from the future, brings a full reply', async () => {
  const { admin } = await server.church();
  const first = await sync(admin);
  expect((await sync(admin, { stamp: '2999-01-01T00:00:00.000Z' })).full).toBe(true);
  await resetEveryCopy(server.db, server.context.clock());
  expect((await sync(admin, first)).full).toBe(true);
});

test('a `since` that is no time is a 400', async () => {
  const { admin } = await server.church();
  expect(await admin.get('/sync?since=yesterday')).toMatchObject({
    status: 400,
    body: { fields: { since: expect.any(String) } },
  });
});

test('after any writes and syncs, a copy equals a fresh full sync', async () => {
  const pick = async (table, churchId, n) => {
    const rows = await table.findMany({ where: { churchId }, orderBy: { id: 'asc' } });
    return rows[n % rows.length];
  };
  const writes = {
    addPerson: ({ tx, churchId }, { n }) =>
      tx.person.create({
        data: { churchId, firstName: `P${n}`, lastName: 'L', birthday: '1990-01-02' },
      }),
    addFamily: ({ tx, churchId }) => tx.family.create({ data: { churchId, name: 'F' } }),
    addGroup: ({ tx, churchId }) =>
      tx.group.create({ data: { churchId, name: 'G', type: 'team' } }),
    edit: ({ tx }, { a, n }) =>
      a && tx.person.update({ where: { id: a.id }, data: { phone: `555010${n}` } }),
    archive: ({ tx }, { a, n }) =>
      a &&
      tx.person.update({ where: { id: a.id }, data: { status: n % 2 ? 'archived' : 'active' } }),
    erase: ({ tx }, { a }) => a && tx.person.delete({ where: { id: a.id } }),
    move: ({ tx }, { a, family }) =>
      a && tx.person.update({ where: { id: a.id }, data: { familyId: family?.id } }),
    renameFamily: ({ tx }, { family, n }) =>
      family && tx.family.update({ where: { id: family.id }, data: { name: `F${n}` } }),
    dropFamily: ({ tx }, { family }) => family && tx.family.delete({ where: { id: family.id } }),
    dropGroup: ({ tx }, { group }) => group && tx.group.delete({ where: { id: group.id } }),
    join: ({ tx, churchId }, { a, group }) =>
      a &&
      group &&
      tx.groupMember.createMany({
        data: { churchId, groupId: group.id, personId: a.id },
        skipDuplicates: true,
      }),
    lead: ({ tx }, { a }) =>
      a && tx.groupMember.updateMany({ where: { personId: a.id }, data: { isLeader: true } }),
    leave: ({ tx }, { a }) => a && tx.groupMember.deleteMany({ where: { personId: a.id } }),
    relate: ({ tx, churchId }, { a, b }) =>
      a?.id !== b?.id &&
      tx.relation.createMany({
        data: { churchId, personId: a.id, relatedPersonId: b.id, kind: 'other' },
        skipDuplicates: true,
      }),
    unrelate: ({ tx }, { a }) => a && tx.relation.deleteMany({ where: { personId: a.id } }),
    mark: ({ tx, churchId }, { a }) =>
      a &&
      tx.milestone.create({ data: { churchId, personId: a.id, label: 'M', date: '2020-01-01' } }),
    unmark: ({ tx }, { a }) => a && tx.milestone.deleteMany({ where: { personId: a.id } }),
    follow: ({ tx, churchId }, { a, userId }) =>
      a &&
      tx.birthdayFollow.createMany({
        data: { churchId, userId, personId: a.id },
        skipDuplicates: true,
      }),
    notify: ({ tx, churchId }, { userId, n }) =>
      tx.notice.createMany({
        data: { id: `n${n}`, churchId, userId, kind: 'announcement', title: 'T', body: 'B' },
        skipDuplicates: true,
      }),
    role: ({ tx }, { userId, n }) =>
      tx.user.update({ where: { id: userId }, data: { role: n % 2 ? 'admin' : 'member' } }),
  };
  const sorted = (copy) =>
    Object.fromEntries(
      Object.entries(copy).map(([name, value]) => [
        name,
        Array.isArray(value) ? value.map((row) => JSON.stringify(row)).sort() : value,
      ]),
    );
  const step = fc.record({
    kind: fc.constantFrom('hide', ...Object.keys(writes)),
    n: fc.nat(9),
    m: fc.nat(9),
    thenSync: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), async (steps) => {
      const church = await server.church();
      const member = await church.addMember();
      for (const kind of ['addPerson', 'addPerson', 'addFamily', 'addGroup'])
        await church.write((write) => writes[kind](write, { n: 0 }));
      let copy = applySync(null, await sync(member));
      for (const { kind, n, m, thenSync } of steps) {
        if (kind === 'hide')
          await hide(church, hideableFields[n % hideableFields.length], m % 2 === 0);
        else {
          await church.write(async (write) => {
            const { tx, churchId } = write;
            const [a, b] = [await pick(tx.person, churchId, n), await pick(tx.person, churchId, m)];
            const [family, group] = [
              await pick(tx.family, churchId, m),
              await pick(tx.group, churchId, m),
            ];
            await writes[kind](write, { a, b, family, group, n: m, userId: member.id });
          });
        }
        if (!thenSync) continue;
        copy = applySync(copy, await sync(member, copy));
        expect(sorted(copy)).toEqual(sorted(applySync(null, await sync(member))));
      }
    }),
    { seed: 2027, numRuns: 10 },
  );
});
