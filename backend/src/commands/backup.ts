import { existsSync } from 'node:fs';
import { writeBackup } from '../backup/writeBackup';
import type { Config } from '../config';
import { embeddedFolder } from '../database/embedded';
import { explaining, OperatorError } from '../operatorError';
import { withContext } from './withContext';

export async function backupCommand(config: Config, file: string): Promise<void> {
  // With a setting forgotten, an empty backup would pass for a good one.
  const nothingThere = new OperatorError(
    `There is no church to back up in ${config.databaseUrl ? 'the database at DATABASE_URL' : config.dataDir}.`,
  );
  if (!config.databaseUrl && !existsSync(embeddedFolder(config.dataDir))) throw nothingThere;
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);

  await withContext(config, async (context) => {
    if ((await context.db.church.count()) === 0) throw nothingThere;
    await explaining('The backup could not be written', writeBackup(context, file));
  });
  console.log(`Saved ${file}. It holds every member's details, so keep it private.`);
}
