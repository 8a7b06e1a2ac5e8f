import { accessFile } from '../backup/accessChanges';
import type { Carried } from '../backup/carryOver';
import { restoreBackup } from '../backup/restoreBackup';
import type { Config } from '../config';
import { explaining } from '../operatorError';
import { withContext } from './withContext';

function describeCarried(carried: Carried | null, { dataDir }: Config): string[] {
  if (!carried) {
    return [
      `Nothing was carried over: the database was empty, and there is no ${accessFile(dataDir)}.`,
      'Erasures, suspensions and other withdrawals made after the backup are undone. ' +
        'If you have that file from the old server, put it there and restore again with --overwrite.',
    ];
  }
  const lines = Object.entries(carried).map(([label, count]) => `  ${label}: ${count}`);
  return lines.length > 0
    ? ['Carried over from after the backup:', ...lines]
    : ['Nothing is on record as withdrawn after the backup.'];
}

export async function restoreCommand(
  config: Config,
  file: string,
  options: { overwrite: boolean },
): Promise<void> {
  const restored = await withContext(config, (context) =>
    explaining('The backup could not be restored', restoreBackup(context, file, options)),
  );
  console.log(
    [
      `Restored the backup of ${restored.madeAt}. Everyone must sign in again.`,
      `Churches: ${restored.churches}`,
      `People: ${restored.people}`,
      ...describeCarried(restored.carried, config),
    ].join('\n'),
  );
}
