import { Refusal } from '../../refusal';
import type { ChurchWrite } from '../write/churchWrite';

/** Call it after a change to a user. The refusal rolls the change back. */
export async function keepAnAdmin({ tx, churchId }: ChurchWrite): Promise<void> {
  const admins = await tx.user.count({ where: { churchId, role: 'admin', status: 'active' } });
  if (admins === 0) throw new Refusal('last_admin');
}
