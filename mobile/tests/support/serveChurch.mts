// A program of its own, since the server cannot run under a phone's preset. It stops with its parent.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readConfig } from '../../../backend/src/config';
import { outboxFolder } from '../../../backend/src/mailer';
import { startServer } from '../../../backend/src/server';
import { makeCongregation } from '../../../bench/congregation';
import { seedChurch } from '../../../bench/seedChurch';

const dataDir = mkdtempSync(join(tmpdir(), 'church-directory-'));
const config = readConfig({ DATA_DIR: dataDir, PORT: '0' });
const server = await startServer(config);
const { church } = await seedChurch(server.context, makeCongregation({ size: 60, seed: 1 }));
process.send({
  address: server.context.config.publicUrl,
  outbox: outboxFolder(config),
  joinCode: church.joinCode,
});

await once(process, 'disconnect');
await server.stop();
rmSync(dataDir, { recursive: true });
