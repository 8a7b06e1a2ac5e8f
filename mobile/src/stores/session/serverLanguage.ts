import { reportLanguage } from '@/api/notifications';
import { currentLanguage } from '@/i18n';
import { reportUnexpected } from '@/platform/reportError';
import { useSync } from '@/stores/copy/sync';
import { withUserStorage } from './userStorage';

const KEY = 'reported language';

let lastRun: Promise<void> = Promise.resolve();

async function report(): Promise<void> {
  const viewer = useSync.getState().copy?.viewer;
  if (!viewer) return;
  const language = currentLanguage();
  const reported = await withUserStorage((own) => own.get(KEY));
  if (reported === language) return;
  if (reported || viewer.preferences.language !== language) await reportLanguage(language);
  await withUserStorage((own) => own.set(KEY, language));
}

/**
 * Mail and notices follow the language that a device last changed to. Each reports only its own
 * changes, so two devices in two languages do not undo each other at every sync.
 */
export function keepServerLanguage(): Promise<void> {
  return (lastRun = lastRun.then(report).catch(reportUnexpected));
}
