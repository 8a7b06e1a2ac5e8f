// Stores this release's backup and data folder, which every later release must open.
// Run it when a release changes either format: npx tsx scripts/makeFixtures.ts
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import sharp from 'sharp';
import { createApp } from '../backend/src/app';
import { writeBackup } from '../backend/src/backup/writeBackup';
import { withContext } from '../backend/src/commands/withContext';
import { readConfig } from '../backend/src/config';
import type { Context } from '../backend/src/context';
import { startSession } from '../backend/src/services/auth/sessions';
import { makeCongregation } from '../bench/congregation';
import { seedChurch } from '../bench/seedChurch';
import { clientOf, json } from '../bench/server/client';
import { version } from '../package.json';

const fixture = `backend/tests/operations/fixtures/${version}`;

async function fill(context: Context): Promise<void> {
  const congregation = makeCongregation({ size: 30, seed: 1, today: '2025-01-01' });
  const seeded = await seedChurch(context, congregation);
  const app = await createApp(context);
  const port = Number(new URL(await app.listen({ host: '127.0.0.1', port: 0 })).port);
  const admin = clientOf(port, (await startSession(context, seeded.admin)).accessToken);
  const member = clientOf(port, (await startSession(context, seeded.member)).accessToken);

  const zoe = { firstName: 'Zoë', lastName: 'Fixture', phone: '5550100', birthday: '1980-02-29' };
  const { id } = await json<{ id: string }>(admin('POST /admin/people', zoe));
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(await image.png().toBuffer())]), 'photo.png');
  await admin(`PUT /admin/people/${id}/photo`, form);
  await admin('POST /admin/announcements', { title: 'Picnic', body: 'This Sunday' });
  await member(`PUT /follows/${id}`);
  await member('POST /change-requests', { changes: { phone: '5550199' }, baseVersion: 1 });
  await app.close();
}

const DATA_DIR = mkdtempSync(join(tmpdir(), 'church-directory-'));
await withContext(readConfig({ DATA_DIR }), async (context) => {
  await fill(context);
  await writeBackup(context, `${fixture}.backup`);
});
const files = execFileSync('tar', ['-cf', '-', '-C', DATA_DIR, 'database'], { maxBuffer: 1e9 });
// The long window finds the template databases again inside the real one.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 9 };
writeFileSync(`${fixture}.tar.br`, brotliCompressSync(files, { params }));
rmSync(DATA_DIR, { recursive: true });
