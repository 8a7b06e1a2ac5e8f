import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach } from 'vitest';
import { createApp } from '../../src/app';
import { readConfig } from '../../src/config';
import { createContext } from '../../src/context';
import { addChurch } from '../../src/services/church/churches';
import { writeChurch } from '../../src/services/write/churchWrite';
import { insertPerson } from '../../src/services/directory/personRecords';
import { startSession } from '../../src/services/auth/sessions';
import { openTestDatabase } from './database';

export const START = '2027-01-06T15:00:00.000Z';
export const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** Calls the API as one caller. Each method answers `{ status, body, headers, raw }`. */
export function apiClient(app, headersOf = async () => ({})) {
  const call =
    (method) =>
    async (url, payload?, headers = {}) => {
      const reply = await app.inject({
        method,
        url,
        payload,
        headers: { ...(await headersOf()), ...headers },
      });
      const isJson = reply.headers['content-type']?.includes('json');
      return {
        status: reply.statusCode,
        body: isJson ? reply.json() : reply.body,
        headers: reply.headers,
        raw: reply.rawPayload,
      };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/**
 * The real app on a real database, for one test file: `const server = await startTestServer()`.
 * Tests keep apart by each making a church. The clock stands still, at START before each test.
 */
export async function startTestServer(settings = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'church-directory-'));
  const database = await openTestDatabase();
  let now = new Date(START);
  const context = await createContext(
    readConfig({ DATA_DIR: dataDir, ...settings }),
    database,
    () => now,
  );
  const app = await createApp(context, process.env.TEST_LOG ? { level: 'error' } : false);
  const { db } = context;

  beforeEach(() => void (now = new Date(START)));
  afterAll(async () => {
    await app.close();
    await context.mailer.close();
    await database.close();
    rmSync(dataDir, { recursive: true });
  });

  /** A user with an API client. Like a device, it refreshes its token once the clock has moved. */
  async function signIn(user) {
    const tokens = await startSession(context, user);
    let issuedAt = now;
    const client = apiClient(app, async () => {
      if (issuedAt !== now) {
        issuedAt = now;
        const refreshed = await apiClient(app).post('/auth/refresh', {
          refreshToken: tokens.refreshToken,
        });
        tokens.accessToken = refreshed.body.accessToken ?? tokens.accessToken;
      }
      return { authorization: `Bearer ${tokens.accessToken}` };
    });
    return { ...user, tokens, ...client };
  }

  /** A church whose one admin has no record in the directory. */
  async function church({ timeZone = 'America/Chicago', name = 'Grace Church' } = {}) {
    const made = await addChurch(context, { name, timeZone, admin: { email: newEmail() } });
    const churchId = made.church.id;
    /** Seeds rows without leaving log entries: `write(({ tx, churchId }) => …)`. */
    const write = (work) => writeChurch(context, churchId, work);
    const addPerson = (values = {}) =>
      write((open) => insertPerson(open, { firstName: 'Ana', lastName: 'Ruiz', ...values }));
    /** An active user, signed in, with their own `person`. */
    async function addMember({ role = 'member', ...values } = {}) {
      const person = await addPerson({ firstName: 'Mel', lastName: 'Member', ...values });
      const data = { email: newEmail(), churchId, personId: person.id, role, status: 'active' };
      return { ...(await signIn(await db.user.create({ data }))), person };
    }
    return { ...made.church, admin: await signIn(made.admin), write, addPerson, addMember };
  }

  return {
    app,
    context,
    db,
    dataDir,
    church,
    signIn,
    anonymous: apiClient(app),
    applicant: async () => signIn(await db.user.create({ data: { email: newEmail() } })),
    setTime: (time) => void (now = new Date(time)),
    passTime: (milliseconds) => void (now = new Date(now.getTime() + milliseconds)),
  };
}
