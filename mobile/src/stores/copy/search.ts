import { create } from 'zustand';
import { keptInTab } from '@/platform/tabStorage';
import { parseStored } from '@/stores/readJson';
import { useSession } from '@/stores/session/session';
import { whenSignedOut } from '@/stores/session/signOutTasks';

export interface Query {
  text: string;
  groupId: string | null;
  familyId: string | null;
}

/** Writing at once would be a tenth of a keystroke's work before its paint. */
const SAVE_AFTER_MS = 50;

const EMPTY: Query = { text: '', groupId: null, familyId: null };
const kept = keptInTab('search');
const userId = () => useSession.getState().account?.userId;

function keptQuery(): Query {
  const stored = parseStored<{ userId?: string; query: Query }>(kept.get() ?? undefined);
  return stored && stored.userId === userId() ? stored.query : EMPTY;
}

/** What the Directory is asked for. It outlasts a reload, and is never in the address. */
export const useSearch = create<Query>(keptQuery);

let saving: ReturnType<typeof setTimeout> | undefined;

export function changeSearch(changes: Partial<Query>): void {
  useSearch.setState(changes);
  clearTimeout(saving);
  saving = setTimeout(
    () => kept.set(JSON.stringify({ userId: userId(), query: useSearch.getState() })),
    SAVE_AFTER_MS,
  );
}

whenSignedOut(() => {
  clearTimeout(saving);
  useSearch.setState(EMPTY);
  kept.set(null);
});
