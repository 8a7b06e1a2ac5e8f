import { create } from 'zustand';
import { whenSignedOut } from '@/stores/session/signOutTasks';

export interface Query {
  text: string;
  groupId: string | null;
  familyId: string | null;
}

/** What the Directory is asked for. It lives in memory only, and never in the address. */
export const useSearch = create<Query>(() => ({ text: '', groupId: null, familyId: null }));

export function changeSearch(changes: Partial<Query>): void {
  useSearch.setState(changes);
}

whenSignedOut(() => changeSearch(useSearch.getInitialState()));
