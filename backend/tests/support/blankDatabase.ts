import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

/** Creating a database takes seconds and loading one does not, so it is done once per run. */
export default async function prepare(project) {
  if (process.env.TEST_POSTGRES_URL) return;
  const folder = mkdtempSync(join(tmpdir(), 'church-directory-'));
  const pglite = await PGlite.create();
  const files = await pglite.dumpDataDir('none');
  await pglite.close();
  writeFileSync(join(folder, 'blank.tar'), Buffer.from(await files.arrayBuffer()));
  project.provide('blankDatabase', join(folder, 'blank.tar'));
  return () => rmSync(folder, { recursive: true });
}
