import type { Config } from '../config';
import { createContext, type Context } from '../context';
import { openDatabase } from '../database/connect';

/** Holds the database for as long as one command needs it. */
export async function withContext<Result>(
  config: Config,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(config);
  try {
    return await work(await createContext(config, database));
  } finally {
    await database.close();
  }
}
