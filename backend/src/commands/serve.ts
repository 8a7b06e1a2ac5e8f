import type { Config } from '../config';
import { outboxFolder } from '../mailer';
import { startServer } from '../server';
import { setupLink } from '../services/church/churches';

const FIRST_PARENT = process.ppid;

/** It may be told more than once: under npm, Ctrl-C arrives twice. */
function whenToldToStop(stop: () => void): void {
  process.on('SIGINT', stop).on('SIGTERM', stop);
  // npm passes a signal only to its shell, and Debian's then dies without passing it on.
  if (['start', 'cli', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) {
    setInterval(() => process.ppid === FIRST_PARENT || stop(), 250).unref();
  }
}

export async function serve(config: Config): Promise<void> {
  const server = await startServer(config);
  let stopping: Promise<void> | undefined;
  whenToldToStop(() => void (stopping ??= server.stop()));

  const link = await setupLink(server.context);
  const lines = [`Church Directory is running at ${server.context.config.publicUrl}`];
  if (!config.smtpUrl)
    lines.push(`E-mail is not set up, so sign-in codes are written to ${outboxFolder(config)}`);
  if (link) lines.push('', 'Set up your church with this link. It works once:', link);
  console.log(lines.join('\n'));
}
