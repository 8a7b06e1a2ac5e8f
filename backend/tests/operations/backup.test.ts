import { randomBytes } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { writeBackup } from '../../src/backup/writeBackup';
import { betweenRequests, inOneTransaction } from '../../src/database/snapshot';
import { appendLog } from '../../src/services/write/churchWrite';
import { postgresUrl } from '../support/database';
import { startTestServer } from '../support/server';
import { contentsOf } from './support/contents';
import { eventually, newFolder } from './support/program';

const server = await startTestServer();
const { db, context } = server;

async function backUp(withSnapshot?) {
  const file = join(newFolder(), 'church.backup');
  await writeBackup(context, file, withSnapshot);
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

test("a backup is for its owner's eyes, and holds no secret or session", async () => {
  await server.church();
  const file = await backUp();
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(readdirSync(dirname(file))).toEqual(['church.backup']);
  const text = gunzipSync(readFileSync(file)).toString();
  expect(text).not.toContain((await db.secret.findFirst()).value);
  expect(text).not.toContain((await db.session.findFirst()).tokenHash);
});

// On the embedded database a transaction has the one connection, so nothing can come in between.
for (const [kind, withSnapshot, canRace] of [
  ['between requests', betweenRequests(), true],
  ['in one transaction', inOneTransaction, postgresUrl],
]) {
  test.runIf(canRace)(`a backup made ${kind} holds one moment`, async () => {
    const church = await busyChurch();
    const before = await contentsOf(db);
    let rounds = 0;

    async function changeRows() {
      await church.write(async ({ tx, churchId }) => {
        const { id: familyId } = await tx.family.create({ data: { churchId, name: 'Later' } });
        await tx.person.updateMany({ where: { churchId }, data: { phone: `555010${rounds++}` } });
        await tx.person.create({ data: { churchId, familyId, firstName: 'A', lastName: 'B' } });
        await tx.family.deleteMany({ where: { churchId, name: 'Ruiz' } });
      });
      // New rows then take the places of the old.
      await db.$executeRaw`VACUUM (TRUNCATE false) "Person", "Family", "Photo"`;
    }
    const file = await backUp((client, tables, work) =>
      withSnapshot(client, tables, (snapshot) =>
        work({ ...snapshot, rowsAt: (...at) => changeRows().then(() => snapshot.rowsAt(...at)) }),
      ),
    );

    expect(rounds).toBeGreaterThan(5);
    expect(await db.photo.count({ where: { churchId: church.id } })).toBe(0);
    await restore(file);
    expect(await contentsOf(db)).toEqual(before);
  });
}

test.runIf(postgresUrl)('a backup begun during a restore waits, and holds its rows', async () => {
  await server.church();
  const earlier = await backUp();
  let backingUp;
  const $transaction = (work, options) =>
    db.$transaction(async (tx) => {
      const restored = await work(tx);
      backingUp = backUp();
      await eventually(async () => {
        const waiting = await db.$queryRaw`
          SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
        expect(waiting).toHaveLength(1);
      });
      return restored;
    }, options);

  const { churches } = await restoreBackup({ ...context, db: { $transaction } }, earlier, {
    overwrite: true,
  });
  expect(await restore(await backingUp)).toMatchObject({ churches });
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
