import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { db } = server;

const folder = new URL('../../prisma/schema/', import.meta.url);
const prismaSchema = readdirSync(folder)
  .map((name) => readFileSync(new URL(name, folder), 'utf8'))
  .join('\n');

/** `{ Church: ['id String @id', …], … }` */
function blocks(keyword) {
  const found = prismaSchema.matchAll(new RegExp(`^${keyword} (\\w+) \\{$([^]*?)^\\}`, 'gm'));
  const linesOf = (body) => body.split('\n').map((line) => line.replace(/\/\/.*/, '').trim());
  return Object.fromEntries(
    [...found].map(([, name, body]) => [name, linesOf(body).filter(Boolean)]),
  );
}

const models = blocks('model');
const SQL_TYPES = {
  String: 'text',
  Int: 'int4',
  BigInt: 'int8',
  Boolean: 'bool',
  DateTime: 'timestamptz',
  Json: 'json',
  Bytes: 'bytea',
};
const sorted = (rows) => rows.map(({ line }) => line).sort();

test('the migrations make the columns that the Prisma schema describes', async () => {
  const described = Object.entries(models).flatMap(([table, lines]) =>
    lines.flatMap((line) => {
      const [, column, type, modifier] = /^(\w+)\s+(\w+)(\?|\[\])?/.exec(line) ?? [];
      if (!column || type in models) return [];
      const sqlType = `${modifier === '[]' ? '_' : ''}${SQL_TYPES[type] ?? type}`;
      return `${table}.${column} ${sqlType}${modifier === '?' ? '?' : ''}`;
    }),
  );
  const made = await db.$queryRaw`
    SELECT format('%s.%s %s%s', table_name, column_name, replace(udt_name, 'jsonb', 'json'),
      CASE is_nullable WHEN 'YES' THEN '?' END) AS line
    FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'schemaversion'`;
  expect(sorted(made)).toEqual(described.sort());
});

test('the migrations make its enums', async () => {
  const made = await db.$queryRaw`
    SELECT typname::text AS name, array_agg(enumlabel::text ORDER BY enumsortorder) AS labels
    FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid GROUP BY typname`;
  expect(Object.fromEntries(made.map(({ name, labels }) => [name, labels]))).toEqual(
    blocks('enum'),
  );
});

test('whatever Prisma takes to be unique is', async () => {
  const described = Object.entries(models).flatMap(([table, lines]) =>
    lines.flatMap((line) => {
      const columns = /^@@(?:id|unique)\(\[(.*?)\]|^(\w+) .*@(?:id|unique)\b/.exec(line);
      return columns ? `${table}: ${columns[1] ?? columns[2]}` : [];
    }),
  );
  const made = await db.$queryRaw`
    SELECT relname || ': ' || string_agg(attname, ', ' ORDER BY place) AS line
    FROM pg_index JOIN pg_class ON pg_class.oid = indrelid
    CROSS JOIN unnest(indkey::int2[]) WITH ORDINALITY AS key (number, place)
    JOIN pg_attribute ON attrelid = indrelid AND attnum = number
    WHERE indisunique AND (indpred IS NULL OR pg_get_expr(indpred, indrelid) LIKE '%IS NOT NULL)')
    GROUP BY indexrelid, relname`;
  expect(described.length).toBeGreaterThan(20);
  expect(sorted(made)).toEqual(expect.arrayContaining(described));
});

test("every link between two of a church's rows names the church, but for an applicant's own", async () => {
  const withoutChurch = await db.$queryRaw`
    WITH owned AS (SELECT attrelid FROM pg_attribute WHERE attname = 'churchId')
    SELECT conname::text AS line FROM pg_constraint
    WHERE contype = 'f' AND conrelid IN (TABLE owned) AND confrelid IN (TABLE owned)
      AND pg_get_constraintdef(oid) NOT LIKE '%"churchId"%REFERENCES%"churchId"%'`;
  expect(sorted(withoutChurch)).toEqual(['Application_userId_fkey']);
});

test('the database itself refuses a link from one church to another', async () => {
  const [ours, theirs] = [await server.church(), await server.church()];
  const [person, stranger] = [await ours.addPerson(), await theirs.addPerson()];
  const family = await db.family.create({ data: { churchId: theirs.id, name: 'Ruiz' } });
  const group = await db.group.create({
    data: { churchId: theirs.id, name: 'Choir', type: 'team' },
  });
  const personId = person.id;

  const crossings = [ours.id, theirs.id].flatMap((churchId) => [
    db.groupMember.create({ data: { churchId, personId, groupId: group.id } }),
    db.relation.create({
      data: { churchId, personId, relatedPersonId: stranger.id, kind: 'other' },
    }),
    db.birthdayFollow.create({ data: { churchId, personId, userId: theirs.admin.id } }),
  ]);
  for (const crossing of [
    ...crossings,
    db.person.update({ where: { id: personId }, data: { familyId: family.id } }),
    db.user.update({ where: { id: theirs.admin.id }, data: { personId } }),
  ]) {
    await expect(crossing).rejects.toMatchObject({ code: 'P2003' });
  }
});
