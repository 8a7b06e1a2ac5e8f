import {
  indexDirectory,
  type DirectoryIndex,
  type LocalCopy,
  type Person,
} from '@church-directory/core';
import { whenSignedOut } from '@/stores/session/signOutTasks';
import { useCopy } from './useCopy';

type Status = Person['status'];

const searchedLists = ['people', 'families', 'groups', 'groupMembers'] as const;
const latest = new Map<Status, { copy: LocalCopy; index: DirectoryIndex }>();

whenSignedOut(() => latest.clear());

function indexOf(copy: LocalCopy, status: Status): DirectoryIndex {
  const before = latest.get(status);
  if (before && searchedLists.every((list) => before.copy[list] === copy[list]))
    return before.index;
  const people = copy.people.filter((person) => person.status === status);
  const index = indexDirectory({ ...copy, people }, before?.index);
  latest.set(status, { copy, index });
  return index;
}

/** The one index that every screen shares. Only an admin's copy holds archived people. */
export function useSearchIndex(status: Status = 'active'): DirectoryIndex {
  return useCopy((copy) => indexOf(copy, status));
}
