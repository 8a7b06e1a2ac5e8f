import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MIGRATIONS_FOLDER } from '../../src/paths';
import { ok } from '../directory/support';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { db } = server;

test('entries of release 0.1.0 get their actor as they then were, their living subject and their imports', async () => {
  const church = await server.church();
  const { admin } = church;
  const user = await church.addMember({ role: 'admin', firstName: 'Eva', lastName: 'Paz' });
  const minjun = await church.addPerson({ firstName: '민준', lastName: '김' });
  const link = (personId) => ok(admin.patch(`/admin/users/${user.id}`, { personId }));
  const act = () => ok(user.post('/admin/families', { name: 'Ruiz' }));
  for (const step of [act, () => link(null), act, () => link(minjun.id), act]) await step();
  server.passTime(1000);
  const imported = await church.addPerson();
  await db.actionLog.createMany({
    data: [
      { action: 'update', entity: 'person', entityId: minjun.id, about: [minjun.id] },
      { action: 'import', entity: 'directory', entityId: 'file', about: ['file'] },
    ].map((entry) => ({
      ...entry,
      churchId: church.id,
      actorUserId: 'gone',
      at: imported.updatedAt,
    })),
  });

  await db.$executeRawUnsafe(`
    ALTER TABLE "ActionLog" DROP "actorName", DROP "actorPersonId", DROP "erasedFields";
    DROP INDEX "ActionLog_about_idx";
    ${readFileSync(`${MIGRATIONS_FOLDER}/010.do.action-log.sql`, 'utf8')}`);

  const read = async (query) => (await ok(admin.get(`/admin/log?${query}`))).entries.reverse();
  const actors = async () => (await read('entity=family')).map(({ actorName }) => actorName);
  expect(await actors()).toEqual(['Eva Paz', user.email, '김민준']);
  expect(await read('entity=person')).toMatchObject([{ label: '김민준', actorName: null }]);
  for (const { id } of [minjun, imported])
    expect(await read(`entity=directory&personId=${id}`)).toHaveLength(1);
  await ok(admin.delete(`/admin/people/${user.person.id}`));
  expect(await actors()).toEqual([null, user.email, '김민준']);
});
