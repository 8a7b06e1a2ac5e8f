import { withUserStorage, type UserStorage } from './userStorage';

const KEY = 'recents';
const FORMAT = 1;
const KEPT = 3;

async function read(own: UserStorage): Promise<string[]> {
  const stored = await own
    .get(KEY)
    .then((text) => JSON.parse(text ?? 'null') as { format: number; ids: string[] } | null)
    .catch(() => null);
  return stored?.format === FORMAT ? stored.ids : [];
}

/** The ids of the people last opened on this device, newest first. */
export function loadRecents(): Promise<string[]> {
  return withUserStorage(read).catch(() => []);
}

/** With storage full the person is not remembered, which is not worth a message. */
export function noteOpened(personId: string): void {
  withUserStorage(async (own) => {
    const others = (await read(own)).filter((id) => id !== personId);
    const ids = [personId, ...others].slice(0, KEPT);
    await own.set(KEY, JSON.stringify({ format: FORMAT, ids }));
  }).catch(() => {});
}
