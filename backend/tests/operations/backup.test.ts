import { randomBytes } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { writeBackup } from '../../src/backup/writeBackup';
import { nightlyBackupJob } from '../../src/jobs/nightlyBackup';
import { appendLog } from '../../src/services/write/churchWrite';
import { eraseRecords } from '../../src/services/directory/erasure';
import { startTestServer } from '../support/server';
import { contentsOf } from './support/contents';
import { newFolder } from './support/program';

const server = await startTestServer();
const { db, context } = server;

async function backUp() {
  const file = join(newFolder(), 'church.backup');
  await writeBackup(context, file);
  return file;
}
const restore = (file) => restoreBackup(context, file, { overwrite: true });

/** Has what is hard to carry: photos, rows that refer to each other in a circle, and awkward text. */
async function busyChurch() {
  const church = await server.church({ name: 'Iglesia "Gracia" \\ 教会' });
  const member = await church.addMember({ address: "1 O'Hara St\r\nflat\u2028two\t😀" });
  const personId = member.person.id;
  await church.write(async (write) => {
    const { tx, churchId } = write;
    const request = await tx.changeRequest.create({
      data: {
        churchId,
        personId,
        requestedBy: member.id,
        baseVersion: 1,
        changes: { phone: null },
      },
    });
    for (const changeRequestId of [request.id, null, null, null]) {
      const data = {
        churchId,
        changeRequestId,
        image: randomBytes(400_000),
        thumbnail: randomBytes(9),
      };
      const photo = await tx.photo.create({ data });
      await tx.family.create({ data: { churchId, name: 'Ruiz', photoId: photo.id } });
    }
    await appendLog(write, church.admin.id, [
      { action: 'update', entity: 'person', entityId: personId, after: { phone: '5550100' } },
    ]);
  });
  return { ...church, member };
}

test('a restore brings back every row, and the church carries on from there', async () => {
  const church = await busyChurch();
  const before = await contentsOf(db);
  const file = await backUp();
  await church.addPerson({ firstName: 'Later' });
  await server.church();

  await restore(file);
  expect(await contentsOf(db)).toEqual(before);

  const admin = await server.signIn(church.admin);
  const { stamp } = (await admin.get('/sync')).body;
  const person = await church.addPerson({ firstName: 'After' });
  await church.write((write) =>
    appendLog(write, admin.id, [{ action: 'create', entity: 'person', entityId: person.id }]),
  );
  expect((await admin.get(`/sync?since=${stamp}`)).body).toMatchObject({
    full: false,
    people: [{ firstName: 'After' }],
  });
  await expect(db.family.create({ data: { churchId: 'none', name: 'Ruiz' } })).rejects.toThrow();
});

test('a restore signs everyone out and replaces every copy', async () => {
  const church = await server.church();
  const file = await backUp();
  const held = [(await church.admin.get('/sync')).body.stamp];
  await church.addPerson();
  held.push((await church.admin.get('/sync')).body.stamp);

  await restore(file);
  expect((await church.admin.get('/me')).status).toBe(401);
  expect((await server.anonymous.post('/auth/refresh', church.admin.tokens)).status).toBe(401);
  const admin = await server.signIn(church.admin);
  for (const stamp of held) {
    expect((await admin.get(`/sync?since=${stamp}`)).body).toMatchObject({
      full: true,
      people: [],
    });
  }
});

test('whoever was erased after the backup stays erased, through any number of restores', async () => {
  const church = await server.church();
  const member = await church.addMember({ lastName: 'Forgotten' });
  const applicant = await server.applicant();
  const personId = member.person.id;
  await church.write((write) =>
    appendLog(write, null, [
      { action: 'create', entity: 'person', entityId: personId, label: 'Forgotten' },
    ]),
  );
  const older = await backUp();
  await church.write((write) => eraseRecords(write, { userId: member.id, personId }));
  await eraseRecords(
    { tx: db, churchId: null, now: context.clock() },
    { userId: applicant.id, personId: null },
  );
  const newer = await backUp();

  for (const [file, erasuresRepeated] of [
    [older, 2],
    [older, 2],
    [newer, 0],
  ]) {
    expect(await restore(file)).toMatchObject({ erasuresRepeated });
    const everything = gunzipSync(readFileSync(await backUp())).toString();
    for (const detail of ['Forgotten', member.email, applicant.email]) {
      expect(everything.includes(detail), detail).toBe(false);
    }
  }
});

test('a church whose only admin in the backup was erased keeps its present admins', async () => {
  const church = await server.church();
  const promoted = await church.addMember();
  const file = await backUp();
  const newcomer = await church.addMember({ role: 'admin' });
  await db.user.update({ where: { id: promoted.id }, data: { role: 'admin' } });
  await church.write((write) => eraseRecords(write, { userId: church.admin.id, personId: null }));

  await restore(file);
  const admins = await db.user.findMany({
    where: { churchId: church.id, role: 'admin', status: 'active' },
  });
  expect(admins.map(({ email }) => email).sort()).toEqual([promoted.email, newcomer.email].sort());
});

test("a backup is for its owner's eyes, and holds no secret or session", async () => {
  await server.church();
  const file = await backUp();
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(readdirSync(dirname(file))).toEqual(['church.backup']);
  const text = gunzipSync(readFileSync(file)).toString();
  expect(text).not.toContain((await db.secret.findFirst()).value);
  expect(text).not.toContain((await db.session.findFirst()).tokenHash);
});

test('a backup made during writes holds one moment', async () => {
  const church = await server.church();
  const addHousehold = () =>
    church.write(async ({ tx, churchId }) => {
      const family = await tx.family.create({ data: { churchId, name: 'Ruiz' } });
      const data = { churchId, familyId: family.id, firstName: 'Ana', lastName: 'Ruiz' };
      await tx.person.create({ data });
    });
  let file;
  const backingUp = backUp().then((written) => (file = written));
  for (let round = 0; round < 500 && !file; round++) await addHousehold();

  await restore(await backingUp);
  const where = { churchId: church.id };
  expect(await db.person.count({ where })).toBe(await db.family.count({ where }));
});

test('a backup begun during a restore holds the church from before or after it, never nothing', async () => {
  await server.church();
  const restoring = restore(await backUp());
  await sleep(100);
  const [{ churches }, file] = await Promise.all([restoring, backUp()]);
  expect(await restore(file)).toMatchObject({ churches });
});

test('a backup that cannot be finished leaves no file', async () => {
  const folder = newFolder();
  mkdirSync(join(folder, 'taken'));
  await expect(writeBackup(context, join(folder, 'taken'))).rejects.toThrow();
  await expect(writeBackup(context, join(folder, 'missing/file'))).rejects.toThrow('ENOENT');
  expect(readdirSync(folder)).toEqual(['taken']);
});

test('a damaged, foreign or newer file is refused, and nothing is lost', async () => {
  const church = await busyChurch();
  const file = await backUp();
  const bytes = readFileSync(file);
  const text = gunzipSync(bytes).toString();
  const edited = (from, to) => gzipSync(text.replace(from, to), { level: 1 });
  const flipped = Buffer.from(bytes);
  flipped[bytes.length >> 1] ^= 1;
  await church.addPerson({ firstName: 'Later' });
  const before = await contentsOf(db);

  for (const [contents, message] of [
    ['', 'is damaged'],
    ['firstName,lastName\n', 'is damaged'],
    [gzipSync('{"hello":1}\n'), 'is damaged'],
    [gzipSync(Buffer.alloc(100_000_000, 'x'), { level: 1 }), 'is damaged'],
    [bytes.subarray(0, bytes.length >> 1), 'is damaged'],
    [bytes.subarray(0, -3), 'is damaged'],
    [flipped, 'is damaged'],
    [gzipSync(text.slice(0, text.lastIndexOf('{"table"'))), 'is damaged'],
    [edited('{"table":"Person"', '{"table":"People"'), 'is damaged'],
    [edited(`"id":"${church.id}"`, '"id":"another"'), 'is damaged'],
    [edited('"version":1', '"version":2'), 'newer Church Directory'],
    [edited(/"schema":\d+/, '"schema":999'), 'newer Church Directory'],
  ]) {
    writeFileSync(file, contents);
    await expect(restore(file)).rejects.toThrow(message);
  }
  await expect(restore(`${file}.missing`)).rejects.toThrow('The backup cannot be read: ENOENT');
  expect(await contentsOf(db)).toEqual(before);
  expect((await church.admin.get('/me')).status).toBe(200);
});

test("a restore does not touch a database that holds another program's table", async () => {
  const file = await backUp();
  await db.$executeRaw`CREATE TABLE donations (amount int)`;
  await expect(restore(file)).rejects.toThrow("another program's table, donations");
  await db.$executeRaw`DROP TABLE donations`;
});

test('a backup of an older schema is restored through the migrations since', async () => {
  const church = await server.church();
  await church.addPerson({ phone: '555 0100' });
  const file = await backUp();

  const later = await startLaterRelease(`UPDATE "Person" SET "phone" = replace("phone", ' ', '')`);
  await later.restoreBackup(context, file, { overwrite: true });
  expect(await db.person.findFirst({ where: { churchId: church.id } })).toMatchObject({
    phone: '5550100',
  });
  await restore(file);
});

async function startLaterRelease(migration) {
  const MIGRATIONS_FOLDER = newFolder();
  cpSync(new URL('../../prisma/migrations', import.meta.url), MIGRATIONS_FOLDER, {
    recursive: true,
  });
  writeFileSync(join(MIGRATIONS_FOLDER, '900.do.later.sql'), migration);
  vi.resetModules();
  vi.doMock('../../src/paths', () => ({ MIGRATIONS_FOLDER }));
  return import('../../src/backup/restoreBackup');
}

test('the embedded server keeps one backup a night for 14 nights, and leaves other files alone', async () => {
  await server.church();
  const folder = join(server.dataDir, 'backups');
  async function filesAt(day, hour) {
    server.setTime(new Date(2027, 0, day, hour));
    await nightlyBackupJob.run(context);
    return readdirSync(folder).sort();
  }
  expect(await filesAt(1, 11)).toEqual(['nightly-2027-01-01.backup']);
  expect(await filesAt(2, 2)).toEqual(['nightly-2027-01-01.backup']);
  writeFileSync(join(folder, 'mine.backup'), '');
  writeFileSync(join(folder, 'nightly-2027-01-02.backup.0a.unfinished'), '');
  expect(await filesAt(2, 3)).toEqual([
    'mine.backup',
    'nightly-2027-01-01.backup',
    'nightly-2027-01-02.backup',
  ]);
  expect(await filesAt(15, 3)).toEqual([
    'mine.backup',
    'nightly-2027-01-02.backup',
    'nightly-2027-01-15.backup',
  ]);
  await expect(restore(join(folder, 'nightly-2027-01-15.backup'))).resolves.toBeDefined();
});
