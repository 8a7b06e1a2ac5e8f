import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { createApp } from './app';
import type { Config } from './config';
import { createContext, type Context } from './context';
import { openDatabase } from './database/connect';
import { describeForLog } from './errorLog';
import { startJobs } from './jobs';
import { OperatorError, reasonOf } from './operatorError';
import { resetEveryCopy } from './services/write/churchWrite';

/** The app gives up on a request after 15 s, so nobody is waiting for one that takes longer. */
const GRACE_MS = 20_000;

export interface RunningServer {
  context: Context;
  /** Finishes open requests and jobs, then closes the database. */
  stop(): Promise<void>;
}

/** Answers with the port, which the system picks when PORT is 0. */
async function listen(app: FastifyInstance, { port, host }: Config): Promise<number> {
  await app.ready();
  try {
    await app.listen({ port, host });
  } catch (error) {
    throw new OperatorError(
      (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
        ? `Another program is using port ${port}. Stop it, or set another PORT.`
        : `Cannot listen on HOST ${host}, PORT ${port}: ${reasonOf(error)}`,
    );
  }
  return (app.server.address() as AddressInfo).port;
}

/** Node closes only the connections idle at that moment; the rest would be kept alive for a minute. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

export async function startServer(config: Config): Promise<RunningServer> {
  const database = await openDatabase(config);
  try {
    const context = await createContext({ ...config }, database);
    await resetEveryCopy(context.db, context.clock());
    const app = await createApp(context, {
      level: config.logLevel,
      serializers: { err: describeForLog },
    });
    const port = await listen(app, config);
    context.config.publicUrl = config.publicUrl.replace(/:0$/, `:${port}`);
    const stopJobs = startJobs(context, (job, err) =>
      app.log.error({ err }, `The job "${job.name}" failed`),
    );
    return {
      context,
      async stop() {
        await Promise.all([drain(app), stopJobs()]);
        await context.mailer.close();
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
