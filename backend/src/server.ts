import { createApp } from './app';
import type { Config } from './config';
import { createContext, type Context } from './context';
import { openDatabase } from './database/connect';
import { startJobs } from './jobs';
import { OperatorError, reasonOf } from './operatorError';
import { resetEveryCopy } from './services/churchWrite';

export interface RunningServer {
  context: Context;
  /** Finishes open requests and jobs, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const database = await openDatabase(config);
  try {
    const context = await createContext(config, database);
    await resetEveryCopy(context.db, context.clock());
    const app = await createApp(context, { level: 'warn' });
    await app.listen({ port: config.port, host: config.host }).catch((error: unknown) => {
      throw new OperatorError(
        `Cannot listen on HOST ${config.host}, PORT ${config.port}: ${reasonOf(error)}`,
      );
    });
    const stopJobs = startJobs(context, (job, err) =>
      app.log.error({ err }, `The job "${job.name}" failed`),
    );
    return {
      context,
      async stop() {
        await Promise.all([app.close(), stopJobs()]);
        await database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
