import { expect, test } from 'vitest';
import { cleanUpJob } from '../../src/jobs/housekeeping';
import { newEmail, startTestServer } from '../support/server';

const server = await startTestServer();
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

test('codes, attempts, previews and sessions are each cleared once they have expired, not before', async () => {
  const { db, context } = server;
  const church = await server.church();
  await server.anonymous.post('/auth/otp/request', { email: newEmail() });
  const start = context.clock();
  await db.importPreview.create({ data: { churchId: church.id, plan: {}, createdAt: start } });

  async function leftAfter(milliseconds) {
    server.setTime(start.getTime() + milliseconds);
    await cleanUpJob.run(context);
    const tables = [db.signInCode, db.attempt, db.importPreview, db.session];
    return Promise.all(tables.map((table) => table.count()));
  }
  expect(await leftAfter(DAY - MINUTE)).toEqual([1, 2, 1, 1]);
  expect(await leftAfter(89 * DAY)).toEqual([0, 0, 0, 1]);
  expect(await leftAfter(90 * DAY)).toEqual([0, 0, 0, 0]);
});
