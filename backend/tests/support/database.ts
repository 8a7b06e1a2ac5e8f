import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { inject } from 'vitest';
import { connectEmbedded, openDatabase } from '../../src/database/connect';

/** Set by `npm run test:postgres`. */
export const postgresUrl = process.env.TEST_POSTGRES_URL;

export async function createPostgresDatabase() {
  const url = new URL(postgresUrl);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`);
  await client.end();
  url.pathname = name;
  return url.href;
}

/** An empty, migrated database: PostgreSQL when there is one, else PGlite in memory. */
export async function openTestDatabase() {
  if (postgresUrl)
    return openDatabase({ databaseUrl: await createPostgresDatabase(), dataDir: '' });
  const pglite = await PGlite.create({
    loadDataDir: new Blob([readFileSync(inject('blankDatabase'))]),
  });
  return connectEmbedded({ pglite, close: () => pglite.close() });
}
