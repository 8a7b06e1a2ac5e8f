import { personDetailFields } from '@church-directory/core';
import { expect, test } from 'vitest';
import { en as words } from '../../../mobile/src/i18n/catalogues/actionLog';
import { furnishedChurch } from './support/furnishedChurch';
import { startWatchedServer } from './support/routes';

const { server, calls, send } = await startWatchedServer();
const { db } = server;

/** It changes nothing in the directory: its commit does, and is logged. */
const PREVIEW = 'POST /admin/import/preview';
/** Reads that are logged, since details of everyone leave with them. */
const EXPORTS = ['GET /admin/export.csv', 'GET /admin/paper-directory'];

const adminCalls = calls.filter(({ isForAdmins }) => isForAdmins);
const isLogged = ({ key }) => EXPORTS.includes(key) || !(key.startsWith('GET') || key === PREVIEW);
const named = (some) => some.map((call) => [call.name, call]);

await db.$executeRaw`
  CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN RAISE 'The log cannot be written'; END $$`;

async function whileTheLogFails(work) {
  await db.$executeRaw`CREATE TRIGGER fail BEFORE INSERT ON "ActionLog" EXECUTE FUNCTION fail()`;
  try {
    return await work();
  } finally {
    await db.$executeRaw`DROP TRIGGER fail ON "ActionLog"`;
  }
}

function expectWordsInTheApp({ entity, action, before, after }) {
  const advice = 'Word it in mobile/src/i18n/catalogues/actionLog.ts';
  expect(Object.keys(words.headline), advice).toContain(`${entity}-${action}`);
  for (const field of Object.keys({ ...before, ...after }))
    expect([...personDetailFields, ...Object.keys(words.field)], advice).toContain(field);
}

test.each(named(adminCalls.filter(isLogged)))(
  '%s leaves a log entry, and writes nothing if it cannot',
  async (_name, call) => {
    const church = await furnishedChurch(server);
    const attempt = () => send(church.admin, call, call.sample(church.ids));
    const entries = async () => (await church.admin.get('/admin/log')).body.entries;
    const [rowsBefore, entriesBefore] = [await church.rows(), await entries()];

    expect((await whileTheLogFails(attempt)).status).toBe(500);
    expect(await church.rows()).toEqual(rowsBefore);

    const { status } = call.sample(church.ids);
    expect((await attempt()).status).toBeOneOf(status ? [status] : [200, 201, 204]);
    const added = (await entries()).slice(0, -entriesBefore.length);
    expect(added).not.toEqual([]);
    for (const entry of added) {
      expect(entry.actorUserId).toBe(church.admin.id);
      expectWordsInTheApp(entry);
    }
  },
);

const unchanged = await furnishedChurch(server);

test.each(named(adminCalls.filter((call) => !isLogged(call))))(
  '%s needs no log entry, as it changes nothing',
  async (_name, call) => {
    const mayDiffer = call.key === PREVIEW ? ['ImportPreview', 'Church'] : [];
    const rows = async () =>
      (await unchanged.rows()).filter((row) => !mayDiffer.includes(row.split(' ')[0]));
    const before = await rows();
    expect((await send(unchanged.admin, call, call.sample(unchanged.ids))).status).toBe(200);
    expect(await rows()).toEqual(before);
  },
);
