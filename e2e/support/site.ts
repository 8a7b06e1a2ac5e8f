import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../backend/src/config';
import { outboxFolder } from '../../backend/src/mailer';
import { startServer } from '../../backend/src/server';
import { addChurch } from '../../backend/src/services/church/churches';
import { writeChurch } from '../../backend/src/services/write/churchWrite';
import { insertPerson } from '../../backend/src/services/directory/personRecords';
import { startSession } from '../../backend/src/services/auth/sessions';
import { codeInOutbox } from '../../bench/outbox';
import { freePort } from '../../scripts/freePort';

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

/** The real server with the real web build, on an embedded database of its own. */
export async function startSite(settings = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'church-directory-'));
  const config = readConfig({
    DATA_DIR: dataDir,
    PORT: String(await freePort()),
    // All of a worker's tests sign in from one address.
    MAIL_PER_DAY: '100000',
    ...settings,
  });
  let server = await startServer(config);

  const site = {
    url: config.publicUrl,
    get context() {
      return server.context;
    },
    async stop() {
      await server?.stop();
      server = null;
    },
    async start() {
      server ??= await startServer(config);
    },
    async remove() {
      await site.stop();
      rmSync(dataDir, { recursive: true });
    },

    codeFor: (email) => codeInOutbox(outboxFolder(config), email),

    /** Calls the API as `user`, and throws unless it succeeds: `call(admin, 'PUT', path, body)`. */
    async call(user, method, path, body?) {
      const { accessToken } = await startSession(site.context, user);
      const isJson = body && !(body instanceof FormData);
      const reply = await fetch(site.url + path, {
        method,
        headers: {
          authorization: `Bearer ${accessToken}`,
          connection: 'close',
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await reply.text();
      if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
      return reply.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
    },

    /** A church whose one admin has no record in the directory. */
    async church({ name = 'Grace Church', timeZone = 'America/Chicago' } = {}) {
      const { church, admin } = await addChurch(site.context, {
        name,
        timeZone,
        admin: { email: newEmail() },
      });
      const write = (work) => writeChurch(site.context, church.id, work);
      const addPerson = (values = {}) =>
        write((open) => insertPerson(open, { firstName: 'Ana', lastName: 'Ruiz', ...values }));
      async function addMember({ role = 'member', ...values } = {}) {
        const person = await addPerson({ firstName: 'Mel', lastName: 'Member', ...values });
        const data = {
          email: newEmail(),
          churchId: church.id,
          personId: person.id,
          role,
          status: 'active',
        };
        return { ...(await site.context.db.user.create({ data })), person };
      }
      return { ...church, admin, write, addPerson, addMember };
    },
  };
  return site;
}
