import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startPostgres } from '../../../scripts/postgres';
import { postgresUrl } from '../support/database';
import { startSmtp } from '../support/smtp';
import { ADMIN_EMAIL, eventually, newFolder, newSettings, serve } from './support/program';

vi.setConfig({ testTimeout: 240_000 });

const namesIn = async (client) =>
  (await client.get('/sync')).body.people.map(({ firstName }) => firstName);

/** Four admins' worth of writes, until told to stop. */
function keepWriting(admin, prefix) {
  const state = { saved: [], statuses: new Set(), isOver: false };
  let serial = 0;
  const writers = [1, 2, 3, 4].map(async () => {
    while (!state.isOver && serial < 50_000) {
      const firstName = `${prefix} ${serial++}`;
      const reply = await admin
        .post('/admin/people', { firstName, lastName: 'Ruiz' })
        .catch(() => {});
      if (reply?.body.id) state.saved.push(firstName);
      else await sleep(10);
      state.statuses.add(reply?.body.code ?? (reply ? 'saved' : 'no answer'));
    }
  });
  return Object.assign(state, { stop: () => ((state.isOver = true), Promise.all(writers)) });
}

test('kill -9 during writes loses nothing that was acknowledged', async () => {
  const settings = await newSettings();
  let server = await serve(settings);
  const tokens = await server.setUp();
  for (const round of ['One', 'Two']) {
    const writing = keepWriting(server.as(tokens), round);
    await eventually(() => expect(writing.saved.length).toBeGreaterThan(40));
    await server.signal('SIGKILL');
    await writing.stop();

    server = await serve(settings);
    expect(await namesIn(server.as(tokens))).toEqual(expect.arrayContaining(writing.saved));
  }
});

test('kill -9 during an import leaves none of it, and all of it once acknowledged', async () => {
  const settings = await newSettings();
  const fault = join(newFolder(), 'fault');
  const preload = new URL('./support/dieBeforeLogging.js', import.meta.url);
  let server = await serve({ ...settings, FAULT: fault, NODE_OPTIONS: `--import=${preload}` });
  const tokens = await server.setUp();
  const ROWS = 500;

  const rows = Array.from({ length: ROWS }, (_, row) => `Ana ${row},Ruiz,Choir`);
  const form = new FormData();
  form.set('file', new Blob([['First name,Last name,Groups', ...rows].join('\n')]), 'people.csv');
  const { id } = (await server.as(tokens).post('/admin/import/preview', form)).body;
  const commit = () => server.as(tokens).post('/admin/import/commit', { id });

  writeFileSync(fault, '');
  await expect(commit()).rejects.toThrow('fetch failed');
  await server.exited;
  expect(server.output).toContain(`Dying with ${1 + ROWS} people written`);
  server = await serve(settings);
  expect(await namesIn(server.as(tokens))).toEqual(['Olga']);

  expect((await commit()).status).toBe(200);
  await server.signal('SIGKILL');
  expect(await namesIn((await serve(settings)).as(tokens))).toHaveLength(1 + ROWS);
});

test('SIGTERM, even sent twice, lets an open request finish and then ends the process', async () => {
  const settings = await newSettings();
  const server = await serve(settings);
  const tokens = await server.setUp();
  const open = request(`${server.url}/admin/people`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${tokens.accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(open, 'continue');

  void server.signal('SIGTERM');
  await eventually(() => expect(server.anonymous.get('/health')).rejects.toThrow());
  void server.signal('SIGTERM');
  open.end(JSON.stringify({ firstName: 'Ana', lastName: 'Ruiz' }));
  const [reply] = await once(open, 'response');
  expect(await json(reply)).toMatchObject({ firstName: 'Ana' });
  expect(await server.exited).toBe(0);
  expect(await namesIn((await serve(settings)).as(tokens))).toContain('Ana');
});

test('while the mail server is away sign-in says so, then recovers, and the log names no one', async () => {
  let smtp = await startSmtp();
  onTestFinished(() => smtp.stop());
  const server = await serve({ ...(await newSettings()), ...smtp.settings });
  const tokens = await server.setUp();
  const email = ADMIN_EMAIL;
  const askForCode = () => server.anonymous.post('/auth/otp/request', { email });
  const unavailable = { status: 503, body: { code: 'mail_unavailable' } };

  smtp.refusing = true;
  expect(await askForCode()).toMatchObject(unavailable);
  await smtp.stop();
  expect(await askForCode()).toMatchObject(unavailable);
  expect((await server.as(tokens).get('/sync')).status).toBe(200);

  smtp = await startSmtp(smtp.port);
  await askForCode();
  const code = smtp.codeFor(email);
  const signedIn = await server.anonymous.post('/auth/otp/verify', { email, code });
  expect(signedIn.status).toBe(200);

  await server.signal('SIGTERM');
  expect(server.output).toContain(`connect ECONNREFUSED 127.0.0.1:${smtp.port}`);
  expect(server.output).not.toMatch(new RegExp(`\\b${code}\\b`));
  for (const secret of [email, 'Not now', ...Object.values(signedIn.body)]) {
    expect(server.output).not.toContain(secret);
  }
});

test.runIf(postgresUrl)(
  'while PostgreSQL is away every call gets 503, and none after',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(() => postgres.remove());
    const server = await serve({ DATA_DIR: newFolder(), DATABASE_URL: postgres.url });
    const tokens = await server.setUp();
    const admin = server.as(tokens);
    const writing = keepWriting(admin, 'Private');

    for (let outage = 0; outage < 3; outage++) {
      const saved = writing.saved.length;
      await eventually(() => expect(writing.saved.length).toBeGreaterThan(saved + 20));
      await postgres.stop();
      for (const reply of [
        await admin.get('/health'),
        await admin.get('/sync'),
        await server.anonymous.post('/auth/refresh', tokens),
        await server.anonymous.post('/auth/otp/request', { email: ADMIN_EMAIL }),
      ]) {
        expect(reply).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
      }
      await postgres.start();
    }
    await writing.stop();

    expect(writing.statuses, server.output).toEqual(new Set(['saved', 'database_unavailable']));
    expect(await namesIn(admin)).toEqual(expect.arrayContaining(writing.saved));
    expect(server.output).not.toContain('Private');
    expect(server.output).not.toContain(new URL(postgres.url).password);
  },
);
