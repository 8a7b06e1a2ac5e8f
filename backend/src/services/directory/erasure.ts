import type { DeletionRequest } from '@church-directory/core';
import type { Queries } from '../../database/queries';
import type { Erasure } from '../../generated/client';
import { found, Refusal } from '../../refusal';
import type { ChurchWrite, Logged } from '../write/churchWrite';
import { keepAnAdmin } from '../accounts/lastAdmin';
import { markErasedName } from '../csv/erasedNames';
import { viewDeletionRequest } from '../requests/requestViews';
import { eraseFromLog } from './logErasure';

/** A church's write, or a plain transaction for a user who has no church. */
type ErasingWrite = Pick<ChurchWrite, 'tx' | 'now'> & { churchId: string | null };

/** Answers the ids that the log may know the user by. */
async function deleteUser(tx: Queries, userId: string): Promise<string[]> {
  const applications = await tx.application.findMany({ where: { userId }, select: { id: true } });
  await tx.deletionRequest.updateMany({ where: { userId }, data: { status: 'done' } });
  await tx.user.deleteMany({ where: { id: userId } });
  return [userId, ...applications.map(({ id }) => id)];
}

/** A family's name and photo say as much of its last member as their own record does. */
async function deleteEmptyFamilies(tx: Queries, ids: string[]): Promise<string[]> {
  await tx.family.deleteMany({ where: { id: { in: ids }, people: { none: {} } } });
  const kept = await tx.family.findMany({ where: { id: { in: ids } }, select: { id: true } });
  return ids.filter((id) => !kept.some((family) => family.id === id));
}

/** Answers the ids of the families, present and former, that are gone with the person. */
async function deletePerson(tx: Queries, personId: string): Promise<string[]> {
  const person = await tx.person.findUnique({ where: { id: personId } });
  if (!person) return [];
  const entries = await tx.actionLog.findMany({
    where: { about: { has: personId }, entity: 'person', entityId: personId },
    select: { about: true },
  });
  const mentioned = [person.familyId ?? [], ...entries.map(({ about }) => about)].flat();
  const people = await tx.person.findMany({
    where: { id: { in: mentioned } },
    select: { id: true },
  });
  await tx.person.delete({ where: { id: personId } });
  await markErasedName(tx, person);
  return deleteEmptyFamilies(
    tx,
    mentioned.filter((id) => !people.some((other) => other.id === id)),
  );
}

/**
 * Removes a user, a person or both; the database's cascades take what hangs on them. It never
 * refuses and passes over what is already gone, since restoring a backup replays it.
 */
export async function eraseRecords(
  { tx, churchId, now }: ErasingWrite,
  { userId, personId }: Pick<Erasure, 'userId' | 'personId'>,
): Promise<Erasure> {
  const userIds = userId ? await deleteUser(tx, userId) : [];
  const familyIds = personId ? await deletePerson(tx, personId) : [];
  await eraseFromLog(tx, { ownIds: userIds.concat(personId ?? []), familyIds });
  if (churchId) await tx.importPreview.deleteMany({ where: { churchId } });
  return tx.erasure.create({ data: { churchId, userId, personId, at: now } });
}

export async function completeDeletionRequest(
  write: ChurchWrite,
  id: string,
): Promise<Logged<DeletionRequest>> {
  const { user, ...request } = found(
    await write.tx.deletionRequest.findFirst({
      where: { id, churchId: write.churchId },
      include: { user: true },
    }),
  );
  if (!user) throw new Refusal('already_erased');
  await eraseRecords(write, { userId: user.id, personId: user.personId });
  await keepAnAdmin(write);
  return {
    result: viewDeletionRequest({ ...request, status: 'done' }, user.id),
    log: [{ action: 'erase', entity: 'deletionRequest', entityId: id }],
  };
}
