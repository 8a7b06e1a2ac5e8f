import { join } from 'node:path';
import { expect, test } from 'vitest';
import { writeBackup } from '../../src/backup/writeBackup';
import { START, startTestServer } from '../support/server';

const server = await startTestServer();

const dashboardOf = async ({ admin }) => (await admin.get('/admin/dashboard')).body;

test('an empty church has twelve empty months, ending with this one', async () => {
  const { newMembers, ...figures } = await dashboardOf(await server.church());
  expect(figures).toEqual({ activeMembers: 0, pendingItems: 0, groupCount: 0, lastBackupAt: null });
  expect(newMembers).toHaveLength(12);
  expect(newMembers[0]).toEqual({ month: '2026-02', count: 0 });
  expect(newMembers[11]).toEqual({ month: '2027-01', count: 0 });
});

test('growth counts active people of this church by their join date', async () => {
  const church = await server.church();
  for (const joinDate of ['2026-01-31', '2026-02-01', '2026-02-28', '2027-01-06', null])
    await church.addPerson({ joinDate });
  await church.addPerson({ joinDate: '2026-07-01', status: 'archived' });
  await (await server.church()).addPerson({ joinDate: '2026-08-01' });

  const { activeMembers, newMembers } = await dashboardOf(church);
  expect(activeMembers).toBe(5);
  expect(newMembers.filter(({ count }) => count > 0)).toEqual([
    { month: '2026-02', count: 2 },
    { month: '2027-01', count: 1 },
  ]);
});

test('the current month is the church’s', async () => {
  server.setTime('2027-02-01T03:00:00Z');
  const lastMonthIn = async (timeZone) =>
    (await dashboardOf(await server.church({ timeZone }))).newMembers.at(-1).month;
  expect(await lastMonthIn('America/Chicago')).toBe('2027-01');
  expect(await lastMonthIn('Asia/Seoul')).toBe('2027-02');
});

test('pending items are all that await a decision, stale requests too', async () => {
  const church = await server.church();
  const churchId = church.id;
  const { db } = server;
  for (const status of ['pending', 'stale', 'approved', 'rejected']) {
    const { id, personId } = await church.addMember();
    await db.changeRequest.create({
      data: { churchId, personId, requestedBy: id, changes: {}, baseVersion: 1, status },
    });
  }
  for (const status of ['pending', 'rejected']) {
    const userId = (await server.applicant()).id;
    await db.application.create({
      data: { churchId, userId, name: 'A', phone: '5550100', status },
    });
  }
  await db.deletionRequest.create({ data: { churchId, userId: church.admin.id } });
  await db.deletionRequest.create({ data: { churchId, status: 'done' } });
  await db.group.create({ data: { churchId, name: 'Choir', type: 'ministry' } });

  expect(await dashboardOf(church)).toMatchObject({ pendingItems: 4, groupCount: 1 });
});

test('admins see when the last backup that was finished began', async () => {
  const church = await server.church();
  await writeBackup(server.context, join(server.dataDir, 'church.backup'));
  server.passTime(60_000);
  await expect(writeBackup(server.context, join(server.dataDir, 'missing/file'))).rejects.toThrow();
  expect((await dashboardOf(church)).lastBackupAt).toBe(START);
});
