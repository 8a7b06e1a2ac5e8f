import { restoreBackup } from '../backup/restoreBackup';
import type { Config } from '../config';
import { explaining } from '../operatorError';
import { withContext } from './withContext';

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
      `Later erasures repeated: ${restored.erasuresRepeated}`,
    ].join('\n'),
  );
}
