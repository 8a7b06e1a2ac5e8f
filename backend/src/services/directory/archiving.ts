import { fullName, languages, type User } from '@church-directory/core';
import type { PersonStatus } from '../../generated/client';
import { archivedReason } from '../../i18n/archivedReason';
import type { ChurchWrite, LogDraft } from '../write/churchWrite';
import { keepAnAdmin } from '../accounts/lastAdmin';
import { UNDECIDED } from '../requests/requestViews';
import { signOutDevices } from '../auth/sessions';

async function setStatus(
  { tx, churchId, now }: ChurchWrite,
  personIds: string[],
  status: PersonStatus,
): Promise<LogDraft[]> {
  const changed = await tx.person.updateManyAndReturn({
    where: { churchId, id: { in: personIds }, status: { not: status } },
    data: { status, version: { increment: 1 }, updatedAt: now },
    select: { id: true, firstName: true, lastName: true },
  });
  return changed.map((person) => ({
    action: status === 'archived' ? 'archive' : 'restore',
    entity: 'person',
    entityId: person.id,
    label: fullName(person),
  }));
}

async function closeChangeRequests({ tx, now }: ChurchWrite, personIds: string[]): Promise<void> {
  for (const language of languages) {
    const closed = await tx.changeRequest.updateManyAndReturn({
      where: { personId: { in: personIds }, status: { in: UNDECIDED }, requester: { language } },
      data: { status: 'rejected', reason: archivedReason[language], decidedAt: now },
      select: { id: true },
    });
    await tx.photo.deleteMany({ where: { changeRequestId: { in: closed.map(({ id }) => id) } } });
  }
}

async function suspendUsers(write: ChurchWrite, personIds: string[]): Promise<LogDraft[]> {
  const users = await write.tx.user.updateManyAndReturn({
    where: { personId: { in: personIds }, status: 'active' },
    data: { status: 'suspended' },
  });
  await keepAnAdmin(write);
  const userIds = users.map(({ id }) => id);
  await signOutDevices(write.tx, userIds);
  return users.map((user) => logStatusChange(user, 'active', 'suspended'));
}

export function logStatusChange(
  { id, email, personId }: Pick<User, 'id' | 'email' | 'personId'>,
  before: User['status'],
  after: User['status'],
): LogDraft {
  return {
    action: 'update',
    entity: 'user',
    entityId: id,
    label: email,
    before: { status: before },
    after: { status: after },
    about: personId ? [personId] : [],
  };
}

/**
 * Memberships, relations and follows are kept, so that restoring brings them back: whatever reads
 * them leaves archived people out. Ids that are not of this church's active people are ignored.
 */
export async function archivePeople(write: ChurchWrite, personIds: string[]): Promise<LogDraft[]> {
  const log = await setStatus(write, personIds, 'archived');
  if (log.length === 0) return log;
  const archivedIds = log.map(({ entityId }) => entityId);
  await closeChangeRequests(write, archivedIds);
  await write.tx.notice.deleteMany({ where: { personId: { in: archivedIds } } });
  return [...log, ...(await suspendUsers(write, archivedIds))];
}

/** Their users stay suspended: the suspension may have had another cause than the archiving. */
export function restorePeople(write: ChurchWrite, personIds: string[]): Promise<LogDraft[]> {
  return setStatus(write, personIds, 'active');
}
