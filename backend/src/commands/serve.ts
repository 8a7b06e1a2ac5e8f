import type { Config } from '../config';
import { outboxFolder } from '../mailer';
import { startServer } from '../server';
import { setupLink } from '../services/churches';

export async function serve(config: Config): Promise<void> {
  const server = await startServer(config);
  // Under npm a signal arrives twice, and the second must not cut the first one's work short.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= server.stop()));
  }

  const link = await setupLink(server.context);
  const lines = [`Church Directory is running at ${server.context.config.publicUrl}`];
  if (!config.smtpUrl)
    lines.push(`E-mail is not set up, so sign-in codes are written to ${outboxFolder(config)}`);
  if (link) lines.push('', 'Set up your church with this link. It works once:', link);
  console.log(lines.join('\n'));
}
