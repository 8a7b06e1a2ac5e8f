import type { Config } from './config';
import type { Database } from './database/connect';
import { createMailer, type Mailer } from './mailer';
import { loadSecret, type ServerSecret } from './services/auth/secret';

export type Clock = () => Date;

/** Everything outside the code that a service may use. */
export interface Context {
  config: Config;
  clock: Clock;
  db: Database['client'];
  mailer: Mailer;
  secret: ServerSecret;
}

export async function createContext(
  config: Config,
  database: Database,
  clock: Clock = () => new Date(),
): Promise<Context> {
  const db = database.client;
  return { config, clock, db, mailer: createMailer(config), secret: await loadSecret(db) };
}
