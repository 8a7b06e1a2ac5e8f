import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { newFolder, newSettings, runCommand, serve } from './support/program';

vi.setConfig({ testTimeout: 240_000 });

const addChurch = (zone) =>
  `add-church --name Hope --time-zone ${zone} --admin-email a@example.org`.split(' ');

test('a church moves by backup and restore from the embedded database to another and back', async () => {
  const embedded = { DATA_DIR: newFolder() };
  const other = await newSettings();
  const [there, back] = [join(newFolder(), 'there'), join(newFolder(), 'back')];
  expect((await runCommand(addChurch('UTC'), embedded)).output).toContain('Added Hope.');

  expect(await runCommand(['backup', there], embedded)).toMatchObject({ code: 0 });
  expect((await runCommand(['restore', there], other)).output).toMatch(
    /Churches: 1\n.*\nNothing was carried over/,
  );
  expect(await runCommand(['backup', back], other)).toMatchObject({ code: 0 });
  expect(await runCommand(['backup', back], other)).toEqual({
    code: 1,
    output: `${back} already exists. Choose another name.`,
  });

  expect(await runCommand(['restore', back], embedded)).toEqual({
    code: 1,
    output: 'This database already holds a church. To replace everything in it, add --overwrite.',
  });
  // As under `npm run cli`, typed in another folder than the one npm moves to.
  const typedElsewhere = { npm_lifecycle_event: 'cli', INIT_CWD: join(back, '..') };
  const restored = await runCommand(['restore', 'back', '--overwrite'], {
    ...embedded,
    ...typedElsewhere,
  });
  expect(restored.code).toBe(0);

  const server = await serve(other);
  expect((await server.anonymous.get('/auth/options')).body.hasChurch).toBe(true);
});

test('after a crash and the loss of the database, restore says what it carried over', async () => {
  const settings = await newSettings();
  const file = join(newFolder(), 'church.backup');
  let server = await serve(settings);
  const tokens = await server.setUp();
  await server.signal('SIGTERM');
  await runCommand(['backup', file], settings);

  server = await serve(settings);
  await server
    .as(tokens)
    .put('/admin/visibility', { field: 'phone', role: 'member', visible: false });
  await server.signal('SIGKILL');
  rmSync(join(settings.DATA_DIR, 'database'), { recursive: true, force: true });

  const anew = { ...(await newSettings()), DATA_DIR: settings.DATA_DIR };
  expect((await runCommand(['restore', file], anew)).output).toMatch(
    /Carried over from after the backup:\n {2}Fields hidden from members: 1$/,
  );
});

test('where there is no church, backup says so and writes nothing', async () => {
  const settings = await newSettings();
  const file = join(newFolder(), 'church.backup');
  expect(await runCommand(['backup', file], settings)).toEqual({
    code: 1,
    output: expect.stringContaining('There is no church to back up'),
  });
  expect(existsSync(file)).toBe(false);
  expect(readdirSync(settings.DATA_DIR)).toEqual([]);
});

test('add-church names the option that is wrong', async () => {
  expect(await runCommand(addChurch('Mars/Olympus'), {})).toEqual({
    code: 1,
    output: expect.stringMatching(/^--time-zone: .*$/),
  });
});
