import type { Context } from '../../context';
import { readDirectory, type Directory } from '../directory/sync';

/** Exactly what a member's device holds after a full sync. */
export function directoryForMembers({ db }: Context, churchId: string): Promise<Directory> {
  return readDirectory(db, { churchId, role: 'member' }, new Date(0));
}
