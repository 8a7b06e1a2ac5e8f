import { applySync, type LocalCopy } from '@church-directory/core';
import { create } from 'zustand';
import { fetchChanges } from '@/api/account';
import { ApiError } from '@/api/ApiError';
import { reportUnexpected } from '@/platform/reportError';
import { prunePhotos } from './photos';
import { queryClient } from '@/stores/queryClient';
import { loadCopy, saveCopy, type StoredCopy } from './storedCopy';

interface SyncState {
  copy: LocalCopy | null;
  /** When the server last confirmed the copy, by the device's clock. */
  syncedAt: number | null;
  isSyncing: boolean;
  /** Why the last sync failed, if it did. */
  error: unknown;
  /** The copy on screen is newer than the one that could be stored. */
  isUnsaved: boolean;
  /** The server answered 403, and no sync has confirmed the role since. */
  isRoleInDoubt: boolean;
}

const EMPTY: SyncState = {
  copy: null,
  syncedAt: null,
  isSyncing: false,
  error: null,
  isUnsaved: false,
  isRoleInDoubt: false,
};

export const useSync = create<SyncState>(() => EMPTY);

let current: Promise<void> | null = null;
let next: Promise<void> | null = null;

export async function restoreCopy(): Promise<void> {
  useSync.setState({ ...EMPTY, ...(await loadCopy()) });
}

export function forgetCopy(): void {
  useSync.setState(EMPTY);
  current = next = null;
}

async function store(stored: StoredCopy): Promise<void> {
  const isUnsaved = await saveCopy(stored).then(
    () => false,
    (error: unknown) => {
      reportUnexpected(error);
      return true;
    },
  );
  // The user may have signed out during the save.
  if (useSync.getState().copy === stored.copy) useSync.setState({ isUnsaved });
}

async function pull(): Promise<void> {
  const before = useSync.getState().copy;
  const reply = await fetchChanges(before?.stamp);
  const stored = { copy: applySync(before, reply), syncedAt: Date.now() };
  useSync.setState({ ...stored, error: null, isRoleInDoubt: false });

  if (before?.viewer.role === 'admin' && reply.viewer.role !== 'admin')
    queryClient.removeQueries({ queryKey: ['admin'] });
  if (before && before.stamp !== reply.stamp)
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  if (reply.full) prunePhotos(stored.copy).catch(reportUnexpected);
  await store(stored);
}

/** Changes the copy ahead of the sync that will confirm it. */
export async function amendCopy(change: (copy: LocalCopy) => LocalCopy): Promise<void> {
  const { copy, syncedAt } = useSync.getState();
  if (!copy || syncedAt === null) return;
  const stored = { copy: change(copy), syncedAt };
  useSync.setState(stored);
  await store(stored);
}

/**
 * Refreshes the copy, and never rejects: a failure is in the store. A sync already under way may
 * have missed the caller's write, so one more follows it.
 */
export function syncNow(): Promise<void> {
  if (current) {
    const following: Promise<void> =
      next ??
      current.then(() => {
        if (next !== following) return;
        next = null;
        return syncNow();
      });
    return (next = following);
  }
  useSync.setState({ isSyncing: true });
  const own: Promise<void> = pull()
    .catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === 'signed_out')) useSync.setState({ error });
    })
    .finally(() => {
      if (current !== own) return;
      current = null;
      useSync.setState({ isSyncing: false });
    });
  return (current = own);
}
