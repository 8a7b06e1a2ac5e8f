import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { NO_TIMEOUT } from '../../src/database/migrate';
import { MIGRATIONS_FOLDER } from '../../src/paths';
import { startTestServer } from '../support/server';

const { db } = await startTestServer();
const migrations = readdirSync(MIGRATIONS_FOLDER).sort();

test('an upgrade protects listed children, and gives a waiting family photo its family', () =>
  db.$transaction(async (tx) => {
    const apply = async (names) => {
      for (const name of names)
        await tx.$executeRawUnsafe(readFileSync(join(MIGRATIONS_FOLDER, name), 'utf8'));
    };
    await tx.$executeRawUnsafe('CREATE SCHEMA released; SET LOCAL search_path = released');
    await apply(migrations.slice(0, 3));
    await tx.$executeRawUnsafe(`
      INSERT INTO "Church" VALUES ('c', 'Grace', 'ACDEFG', 'America/Chicago');
      INSERT INTO "Family" VALUES ('f', 'c', 'Ruiz');
      INSERT INTO "Person" ("id", "churchId", "familyId", "firstName", "lastName", "birthday")
      SELECT id, 'c', 'f', id, 'Ruiz', birthday FROM (VALUES
        ('almost 18', to_char(now() - interval '18 years' + interval '3 days', 'YYYY-MM-DD')),
        ('just 18', to_char(now() - interval '18 years 3 days', 'YYYY-MM-DD')),
        ('no birthday', NULL),
        ('no year', '--04-23')) AS person (id, birthday);
      INSERT INTO "User" ("id", "email", "churchId", "status") VALUES ('u', 'u@example.org', 'c', 'active');
      INSERT INTO "ChangeRequest" VALUES ('r', 'c', 'just 18', 'u', '{"familyPhotoUrl": "/photos/p"}', 1)`);
    await apply(migrations.slice(3));

    expect(
      await tx.$queryRaw`SELECT "id", "privateFields"::text FROM "Person" WHERE "privateFields" <> '{}'`,
    ).toEqual([{ id: 'almost 18', privateFields: '{email,phone}' }]);
    expect(await tx.$queryRaw`SELECT "familyId" FROM "ChangeRequest"`).toEqual([{ familyId: 'f' }]);
  }, NO_TIMEOUT));
