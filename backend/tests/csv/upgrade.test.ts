import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { NO_TIMEOUT } from '../../src/database/migrate';
import { MIGRATIONS_FOLDER } from '../../src/paths';
import { startTestServer } from '../support/server';

const { db } = await startTestServer();
const sql = readdirSync(MIGRATIONS_FOLDER)
  .sort()
  .map((name) => readFileSync(join(MIGRATIONS_FOLDER, name), 'utf8'));

test('an upgrade learns from the log what the app has replaced, so no list takes it back', () =>
  db.$transaction(async (tx) => {
    await tx.$executeRawUnsafe(`
      CREATE SCHEMA released; SET LOCAL search_path = released;
      ${sql.slice(0, 3).join('\n')}
      INSERT INTO "Church" VALUES ('c', 'Grace', 'ACDEFG', 'UTC');
      INSERT INTO "Person" VALUES ('p', 'c', 'Ana', 'Ruiz');
      INSERT INTO "ActionLog" ("churchId", "action", "entity", "entityId", "before", "about", "at") VALUES
        ('c', 'update', 'person', 'p', '{"email": "a@example.org"}', '{p}', '2026-01-01'),
        ('c', 'import', 'directory', 'i', NULL, '{i}', '2026-01-01'),
        ('c', 'update', 'person', 'p', '{"address": "1 Elm St", "family": "Ruiz"}', '{p}', '2026-02-01'),
        ('c', 'approve', 'changeRequest', 'r', '{"phone": "555-0100"}', '{r,p,u}', '2026-03-01'),
        ('c', 'archive', 'person', 'p', NULL, '{p}', '2026-04-01'),
        ('c', 'update', 'person', 'erased', NULL, '{erased}', '2026-05-01');
      ${sql.slice(3).join('\n')}`);
    expect(await tx.$queryRaw`SELECT "field", "value" FROM "FormerValue" ORDER BY 1`).toEqual([
      { field: 'address', value: '1 Elm St' },
      { field: 'phone', value: '555-0100' },
      { field: 'status', value: 'active' },
    ]);
  }, NO_TIMEOUT));
