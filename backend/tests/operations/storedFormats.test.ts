import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApp } from '../../src/app';
import { restoreBackup } from '../../src/backup/restoreBackup';
import { readConfig } from '../../src/config';
import { createContext } from '../../src/context';
import { openDatabase } from '../../src/database/connect';
import { startSession } from '../../src/services/auth/sessions';
import { postgresUrl } from '../support/database';
import { apiClient } from '../support/server';
import { newFolder, newSettings } from './support/program';

// scripts/makeFixtures.ts wrote these with the release in their name. Add to them; never remake one.
const folder = fileURLToPath(new URL('fixtures/', import.meta.url));
const fixtures = (suffix) => readdirSync(folder).filter((name) => name.endsWith(suffix));

async function open(settings) {
  const config = readConfig(settings);
  const database = await openDatabase(config);
  onTestFinished(() => database.close());
  return createContext(config, database);
}

async function expectTheChurch(context) {
  const user = await context.db.user.findUnique({ where: { email: 'admin@example.org' } });
  const { accessToken } = await startSession(context, user);
  const admin = apiClient(await createApp(context), async () => ({
    authorization: `Bearer ${accessToken}`,
  }));

  const { people, viewer } = (await admin.get('/sync')).body;
  expect(viewer.church.name).toBe('Grace Community Church');
  expect(people).toHaveLength(31);
  const zoe = people.find(({ lastName }) => lastName === 'Fixture');
  expect(zoe).toMatchObject({ firstName: 'Zoë', phone: '5550100', birthday: '1980-02-29' });
  expect((await admin.get(zoe.photoUrl)).raw.toString('hex', 0, 2)).toBe('ffd8');
  expect((await admin.get('/admin/inbox')).body.changeRequests).toHaveLength(1);
  expect((await admin.get('/admin/log')).body.entries.at(-1)).toMatchObject({ action: 'create' });
  const edit = { phone: '5550101', version: zoe.version };
  expect((await admin.patch(`/admin/people/${zoe.id}`, edit)).status).toBe(200);
}

describe('what earlier releases stored', { timeout: 180_000 }, () => {
  test.each(fixtures('.backup'))('the backup %s restores', async (name) => {
    const context = await open(await newSettings());
    await restoreBackup(context, folder + name, { overwrite: false });
    await expectTheChurch(context);
  });

  test.skipIf(postgresUrl).each(fixtures('.tar.br'))('the data folder %s opens', async (name) => {
    const DATA_DIR = newFolder();
    const input = brotliDecompressSync(readFileSync(folder + name));
    execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], { input });
    await expectTheChurch(await open({ DATA_DIR }));
  });

  test('a suspension made under 0.1.0 outlasts the upgrade and an older backup', async () => {
    const context = await open(await newSettings());
    const older = `${folder}0.1.0.backup`;
    const newer = join(newFolder(), 'newer.backup');
    const rows = gunzipSync(readFileSync(older)).toString();
    const suspended = rows.replace(
      /("email":"member@example.org".*"status":)"active"/,
      '$1"suspended"',
    );
    writeFileSync(newer, gzipSync(suspended));

    await restoreBackup(context, newer, { overwrite: false });
    const { carried } = await restoreBackup(context, older, { overwrite: true });
    expect(carried).toEqual({ 'Accounts suspended': 1 });
  });
});
