import type { Context } from '../../context';
import { readChanges, type Directory } from '../directory/sync';

/** Exactly what a member's device holds after a full sync. */
export function directoryForMembers({ db }: Context, churchId: string): Promise<Directory> {
  return readChanges(db, { churchId, role: 'member' }, new Date(0));
}
