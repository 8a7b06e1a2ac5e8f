import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { accessFile, saveAccessChanges } from '../../src/backup/accessChanges';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { ALL_TABLES } from '../../src/backup/tables';
import { writeBackup } from '../../src/backup/writeBackup';
import { newEmail, startTestServer } from '../support/server';
import { newFolder } from './support/program';

const server = await startTestServer();
const { db, context } = server;
const savedFile = accessFile(server.dataDir);

async function backUp() {
  const file = join(newFolder(), 'church.backup');
  await writeBackup(context, file);
  return file;
}
const restore = (file) => restoreBackup(context, file, { overwrite: true });
const userOf = ({ id }) => db.user.findUnique({ where: { id } });
const personOf = ({ id }) => db.person.findUnique({ where: { id } });
const change = (admin, user, values) => admin.patch(`/admin/users/${user.id}`, values);
const show = (admin, field, visible) =>
  admin.put('/admin/visibility', { field, role: 'member', visible });

async function erase(admin, user) {
  const { id } = (await user.post('/deletion-requests')).body;
  expect((await admin.post(`/admin/requests/${id}/approve`, {})).status).toBe(200);
}

async function loseDatabase() {
  const tables = ALL_TABLES.filter((table) => table !== 'Secret').map((table) => `"${table}"`);
  await db.$executeRawUnsafe(`TRUNCATE ${tables.join(', ')}`);
  // As a server does that is started on the empty database.
  await saveAccessChanges(context);
}

describe.each([
  ['the database is there', () => rmSync(savedFile, { force: true })],
  ['only the data folder is left', loseDatabase],
])('when %s', (_, loseTheRest) => {
  const restoreAfterLoss = async (file) => (await loseTheRest(), restore(file));

  test('a restore carries over what admins withdrew, and says so', async () => {
    const church = await server.church();
    const { admin } = church;
    const [suspended, archived, relinked, follower] = await Promise.all(
      [1, 2, 3, 4].map(() => church.addMember({ birthday: '1980-05-01' })),
    );
    const demoted = await church.addMember({ role: 'admin' });
    await follower.put(`/follows/${suspended.person.id}`);
    const file = await backUp();

    await change(admin, suspended, { status: 'suspended' });
    await change(admin, demoted, { role: 'member' });
    await change(admin, relinked, { personId: (await church.addPerson()).id });
    await admin.post(`/admin/people/${archived.person.id}/archive`, {});
    await show(admin, 'birthday', false);
    const { joinCode } = (await admin.post('/admin/church/join-code')).body;

    expect((await restoreAfterLoss(file)).carried).toEqual({
      'Accounts suspended': 2,
      'Admins demoted': 1,
      'Accounts unlinked from a person': 1,
      'People archived': 1,
      'Fields hidden from members': 1,
      'Join codes renewed': 1,
    });
    expect(await userOf(suspended)).toMatchObject({ status: 'suspended' });
    expect(await userOf(archived)).toMatchObject({ status: 'suspended' });
    expect(await userOf(demoted)).toMatchObject({ role: 'member' });
    expect(await userOf(relinked)).toMatchObject({ personId: null });
    expect(await db.church.findUnique({ where: { id: church.id } })).toMatchObject({ joinCode });
    const copy = (await (await server.signIn(follower)).get('/sync')).body;
    expect(copy.follows).toEqual([]);
    expect(JSON.stringify(copy)).not.toContain(archived.person.id);
    expect(copy.people.filter(({ birthday }) => birthday)).toEqual([]);
  });

  test('a restore carries over what members withdrew', async () => {
    const church = await server.church();
    const [shy, unlisted] = [
      await church.addMember({ privateFields: ['phone'] }),
      await church.addMember(),
    ];
    const file = await backUp();

    await shy.put(`/privacy/${shy.person.id}`, { privateFields: ['email'], unlisted: false });
    await unlisted.put(`/privacy/${unlisted.person.id}`, { privateFields: [], unlisted: true });
    await shy.patch('/me', { announcementEmails: false });
    await church.admin.patch('/me', { requestEmails: false });

    expect((await restoreAfterLoss(file)).carried).toEqual({
      'People with more fields private': 1,
      'People unlisted': 1,
      'Announcement e-mails turned off': 1,
      'E-mails about requests turned off': 1,
    });
    expect(await personOf(shy.person)).toMatchObject({ privateFields: ['email', 'phone'] });
    expect(await personOf(unlisted.person)).toMatchObject({ unlisted: true });
    expect(await userOf(shy)).toMatchObject({ announcementEmails: false });
  });

  test('a deletion request waits after a restore only if it waited before it', async () => {
    const church = await server.church();
    const [steady, relenting, declined, late, wavering, erased] = await Promise.all(
      [1, 2, 3, 4, 5, 6].map(() => church.addMember()),
    );
    const ask = async (user) => (await user.post('/deletion-requests')).body.id;
    const [first, , toDecline] = [await ask(steady), await ask(relenting), await ask(declined)];
    const file = await backUp();

    await relenting.delete('/deletion-requests');
    await church.admin.post(`/admin/requests/${toDecline}/reject`, { reason: 'Asked by mistake' });
    const second = await ask(late);
    await ask(wavering);
    await wavering.delete('/deletion-requests');
    await erase(church.admin, erased);

    for (let time = 0; time < 2; time++) {
      expect((await restoreAfterLoss(file)).carried).toEqual({
        'Erasures repeated': 1,
        'Deletion requests withdrawn or declined': 2,
        'Deletion requests still waiting': 1,
      });
      const { body } = await (await server.signIn(church.admin)).get('/admin/inbox');
      expect(body.deletionRequests.map(({ id }) => id).sort()).toEqual([first, second].sort());
    }
  });

  test('an old address opens no account again, and an ended invitation stays ended', async () => {
    const church = await server.church();
    const [first, second] = [await church.addMember(), await church.addMember()];
    const applicant = await server.applicant();
    await db.socialIdentity.create({ data: { issuer: 'x', subject: first.id, userId: first.id } });
    const invite = async () => {
      const { id: personId, email } = await church.addPerson({ email: newEmail() });
      const data = { churchId: church.id, personId, email, invitedAt: context.clock() };
      return db.invitation.create({ data });
    };
    const [withdrawn, standing] = [await invite(), await invite()];
    const file = await backUp();

    await db.user.delete({ where: { id: applicant.id } });
    await db.user.update({ where: { id: first.id }, data: { email: applicant.email } });
    await db.user.update({ where: { id: second.id }, data: { email: first.email } });
    await db.invitation.delete({ where: { personId: withdrawn.personId } });
    await saveAccessChanges(context);

    expect((await restoreAfterLoss(file)).carried).toEqual({
      'Accounts moved to a new address': 2,
      'Invitations withdrawn, used or lapsed': 1,
    });
    expect(await userOf(first)).toMatchObject({ email: applicant.email });
    expect(await userOf(second)).toMatchObject({ email: first.email });
    expect(await db.socialIdentity.count({ where: { userId: first.id } })).toBe(0);
    expect(await db.invitation.findMany({ where: { churchId: church.id } })).toEqual([standing]);
  });

  test('whoever was erased stays erased, and unnamed, through any number of restores', async () => {
    const church = await server.church();
    const member = await church.addMember({ role: 'admin', lastName: 'Forgotten' });
    const applicant = await server.applicant();
    await change(church.admin, member, { role: 'member' });
    expect(readFileSync(savedFile, 'utf8')).toContain(member.email);
    const older = await backUp();
    await erase(church.admin, member);
    await applicant.post('/deletion-requests');
    const newer = await backUp();

    for (const [file, carried] of [
      [older, { 'Erasures repeated': 2 }],
      [older, { 'Erasures repeated': 2 }],
      [newer, {}],
    ]) {
      expect((await restoreAfterLoss(file)).carried).toEqual(carried);
      await saveAccessChanges(context);
      const everything = `${gunzipSync(readFileSync(await backUp()))}${readFileSync(savedFile)}`;
      for (const detail of ['Forgotten', member.email, applicant.email]) {
        expect(everything.includes(detail), detail).toBe(false);
      }
    }
  });

  test('a church none of whose earlier admins is left keeps its last ones', async () => {
    const church = await server.church();
    const [promoted, erased] = [
      await church.addMember(),
      await church.addMember({ role: 'admin' }),
    ];
    const file = await backUp();
    const newcomer = await church.addMember();
    for (const user of [promoted, newcomer]) await change(church.admin, user, { role: 'admin' });
    await change(newcomer, church.admin, { role: 'member' });
    await erase(newcomer, erased);

    await restoreAfterLoss(file);
    const admins = await db.user.findMany({
      where: { churchId: church.id, role: 'admin', status: 'active' },
    });
    expect(admins.map(({ email }) => email).sort()).toEqual(
      [promoted.email, newcomer.email].sort(),
    );
  });

  test('nothing granted or given back is carried, and the newer backup then brings it all back', async () => {
    const church = await server.church();
    const { admin } = church;
    const [forgiven, promoted] = [await church.addMember(), await church.addMember()];
    const older = await backUp();
    await change(admin, forgiven, { status: 'suspended' });
    await change(admin, forgiven, { status: 'active' });
    await change(admin, promoted, { role: 'admin' });
    await promoted.patch('/me', { announcementEmails: false });
    await show(admin, 'address', true);
    const newer = await backUp();

    const where = { churchId: church.id, field: 'address', visible: true };
    const granted = async () => [
      (await userOf(promoted)).role,
      await db.fieldVisibility.count({ where }),
    ];
    await restoreAfterLoss(older);
    expect(await userOf(forgiven)).toMatchObject({ status: 'active' });
    expect(await granted()).toEqual(['member', 0]);
    expect((await restoreAfterLoss(newer)).carried).toEqual({});
    expect(await granted()).toEqual(['admin', 1]);
  });
});

test('a data folder that is older than the backup changes nothing', async () => {
  const { admin } = await server.church();
  await show(admin, 'phone', false);
  await admin.post('/admin/church/join-code');
  const stale = readFileSync(savedFile);
  await show(admin, 'phone', true);
  await admin.post('/admin/church/join-code');
  const file = await backUp();

  await loseDatabase();
  writeFileSync(savedFile, stale);
  expect((await restore(file)).carried).toEqual({});
});

test('a damaged record stops a restore, and the running server replaces it', async () => {
  const { admin } = await server.church();
  const file = await backUp();
  writeFileSync(savedFile, '{"version":1,"chan');
  await expect(restore(file)).rejects.toThrow('To restore without it, move it aside');

  await show(admin, 'phone', false);
  expect(statSync(savedFile).mode & 0o777).toBe(0o600);
  await loseDatabase();
  expect((await restore(file)).carried).toEqual({ 'Fields hidden from members': 1 });
});

test('every switch on a church, an account or a person is recorded, or known to guard nothing', async () => {
  const unrecorded = await db.$queryRaw`
    SELECT relname || '.' || attname AS name
    FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid JOIN pg_type ON pg_type.oid = atttypid
    WHERE relname IN ('Church', 'User', 'Person') AND typcategory IN ('B', 'E', 'A') AND NOT EXISTS (
      SELECT FROM pg_trigger
      WHERE tgrelid = attrelid AND tgname = 'record_access' AND encode(tgargs, 'escape') ~ ('[{,]' || attname || '[,}]'))
    ORDER BY 1`;
  // Whatever else appears here needs a place in the triggers and in backup/withdrawals.ts.
  expect(unrecorded.map(({ name }) => name)).toEqual([
    'User.announcementAlerts',
    'User.birthdayAlerts',
    'User.language',
  ]);
});
