import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { expect, inject, onTestFinished, test } from 'vitest';
import { MIGRATIONS_FOLDER } from '../../src/paths';
import { postgresUrl } from '../support/database';

const migrations = readdirSync(MIGRATIONS_FOLDER)
  .sort()
  .map((name) => readFileSync(join(MIGRATIONS_FOLDER, name), 'utf8'));
const IN_FIRST_RELEASE = 3;

test.skipIf(postgresUrl)(
  'mail that was waiting in 0.1.0 is in the queue after an upgrade',
  async () => {
    const db = await PGlite.create({
      loadDataDir: new Blob([readFileSync(inject('blankDatabase'))]),
    });
    onTestFinished(() => db.close());
    for (const sql of migrations.slice(0, IN_FIRST_RELEASE)) await db.exec(sql);
    await db.exec(`
    INSERT INTO "Church" VALUES ('c', 'Grace', 'ACDEFG', 'UTC');
    INSERT INTO "User" ("id", "email", "churchId", "status")
    VALUES ('waiting', 'a@example.org', 'c', 'active'), ('mailed', 'b@example.org', 'c', 'active');
    INSERT INTO "Announcement" VALUES ('lunch', 'c', 'Lunch', 'At noon');
    INSERT INTO "Notice" ("id", "churchId", "userId", "kind", "title", "body", "mailDueAt")
    SELECT 'announcement:lunch', 'c', "id", 'announcement', 'Lunch', 'At noon',
      CASE "id" WHEN 'waiting' THEN now() END
    FROM "User";
    INSERT INTO "SignInCode" VALUES ('address', 'code', 0, now())`);
    for (const sql of migrations.slice(IN_FIRST_RELEASE)) await db.exec(sql);

    expect((await db.query('TABLE "QueuedMail"')).rows).toMatchObject([
      { kind: 'announcement', userId: 'waiting', announcementId: 'lunch', dueAt: expect.any(Date) },
    ]);
    expect((await db.query('TABLE "SignInCode"')).rows).toMatchObject([{ codeHash: 'code' }]);
  },
);
