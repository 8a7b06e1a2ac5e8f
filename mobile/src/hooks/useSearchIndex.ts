import {
  indexDirectory,
  loadCloseMatches,
  type DirectoryIndex,
  type LocalCopy,
  type Person,
} from '@church-directory/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { reportUnexpected } from '@/platform/reportError';
import { useIsOnline } from '@/stores/connection';
import { whenSignedOut } from '@/stores/session/signOutTasks';
import { useCopy } from './useCopy';

type Status = Person['status'];

/** Long enough for a list to be painted first. */
export const AFTER_PAINT_MS = 120;

const searchedLists = ['people', 'families', 'groups', 'groupMembers'] as const;
const latest = new Map<Status, { copy: LocalCopy; isWhole: boolean; index: DirectoryIndex }>();

whenSignedOut(() => latest.clear());

const useIsCloseLoaded = create(() => false);

/** A load that fails is tried again by the next screen that searches, and on reconnecting. */
function useCloseMatchesLoading(): boolean {
  const isLoaded = useIsCloseLoaded();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => {
      loadCloseMatches().then(() => useIsCloseLoaded.setState(true), reportUnexpected);
    }, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, isOnline]);
  return isLoaded;
}

function indexOf(copy: LocalCopy, status: Status, isWhole: boolean): DirectoryIndex {
  const before = latest.get(status);
  if (
    before &&
    (before.isWhole || !isWhole) &&
    searchedLists.every((list) => before.copy[list] === copy[list])
  )
    return before.index;
  const people = copy.people.filter((person) => person.status === status);
  const index = indexDirectory({ ...copy, people }, before?.index);
  latest.set(status, { copy, isWhole, index });
  return index;
}

/**
 * The one index that every screen shares: a new one whenever its answers may differ. Only an admin's
 * copy holds archived people.
 */
export function useSearchIndex(status: Status = 'active'): DirectoryIndex {
  const isWhole = useCloseMatchesLoading();
  return useCopy((copy) => indexOf(copy, status, isWhole));
}
