// Runs a command with TEST_POSTGRES_URL naming a PostgreSQL that lasts as long as the command.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Usage: withPostgres.ts COMMAND [ARGUMENTS]');

const postgres = await startPostgres();
try {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  await once(child, 'exit');
  process.exitCode = child.exitCode ?? 1;
} finally {
  await postgres.remove();
}
