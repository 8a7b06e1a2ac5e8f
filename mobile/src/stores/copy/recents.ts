import { create } from 'zustand';
import { reportUnexpected } from '@/platform/reportError';
import { whenSignedOut } from '@/stores/session/signOutTasks';
import { withUserStorage, type UserStorage } from '@/stores/session/userStorage';

const KEY = 'recents';
const FORMAT = 1;
const KEPT = 3;

async function read(own: UserStorage): Promise<string[]> {
  const stored = await own
    .get(KEY)
    .then((text) => JSON.parse(text ?? 'null') as { format: number; ids: string[] } | null)
    .catch(reportUnexpected);
  return stored?.format === FORMAT ? stored.ids : [];
}

/** The people last opened on this device, newest first. `null` until the device has been read. */
export const useRecentIds = create<{ ids: string[] | null }>(() => ({ ids: null }));

let signOuts = 0;
whenSignedOut(() => {
  signOuts++;
  useRecentIds.setState({ ids: null });
});

/** With storage full a change is not remembered for long, which is not worth a message. */
function withStoredIds(change?: (ids: string[]) => string[]): void {
  const startedAt = signOuts;
  withUserStorage(async (own) => {
    const stored = await read(own);
    const ids = change?.(stored) ?? stored;
    if (startedAt === signOuts) useRecentIds.setState({ ids });
    if (change) await own.set(KEY, JSON.stringify({ format: FORMAT, ids }));
  }).catch(reportUnexpected);
}

export function restoreRecents(): void {
  withStoredIds();
}

export function noteOpened(personId: string): void {
  const ledByPerson = (ids: string[]) =>
    [personId, ...ids.filter((id) => id !== personId)].slice(0, KEPT);
  // Storage may be slower than the way back to the list.
  useRecentIds.setState(({ ids }) => ({ ids: ids && ledByPerson(ids) }));
  withStoredIds(ledByPerson);
}
