import type { PreferenceChanges, Preferences } from '@church-directory/core';
import type { Context } from '../../context';
import type { Member } from '../auth/caller';
import { writeAsMember } from '../write/churchWrite';

export function changePreferences(
  context: Context,
  member: Member,
  changes: PreferenceChanges,
): Promise<Preferences> {
  return writeAsMember(context, member, ({ tx }) =>
    tx.user.update({ where: { id: member.id }, data: changes }),
  );
}
