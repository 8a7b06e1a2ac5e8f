import { Mutex } from 'async-mutex';
import { reportLanguage } from '@/api/notifications';
import { currentLanguage } from '@/i18n';
import { reportUnexpected } from '@/platform/reportError';
import { useSync } from '@/stores/copy/sync';
import { withUserStorage } from './userStorage';

const KEY = 'reported language';

const turns = new Mutex();

async function report(): Promise<void> {
  const language = currentLanguage();
  const before = await withUserStorage((own) => own.get(KEY));
  if (before === language) return;
  if (before) {
    if (!useSync.getState().copy) return;
    await reportLanguage(language);
  }
  await withUserStorage((own) => own.set(KEY, language));
}

/**
 * Mail and notices follow the language that the user last changed a device to. The one that a device
 * has at sign-in is no such choice: the device may be borrowed.
 */
export function keepServerLanguage(): Promise<void> {
  return turns.runExclusive(report).catch(reportUnexpected);
}
