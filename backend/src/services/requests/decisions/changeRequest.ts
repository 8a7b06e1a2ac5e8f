import { fullName, photoIdOf, valuesAfter, type PersonChanges } from '@church-directory/core';
import type { ChangeRequest, Family, Person } from '../../../generated/client';
import { Refusal } from '../../../refusal';
import type { ChurchWrite, LogDraft } from '../../write/churchWrite';
import { findFamily } from '../../directory/familyEditor';
import { moveHousemates } from '../../directory/households';
import { changePerson, findPerson } from '../../directory/personRecords';
import { SEES_EVERYTHING, viewFamily, viewPerson } from '../../directory/personView';
import { UNDECIDED } from '../requestViews';
import { decidedIn, type FindUndecided } from './undecided';

type StoredChanges = PersonChanges & { photoUrl?: string; familyPhotoUrl?: string };

async function applyChanges(
  write: ChurchWrite,
  { id, changes, person, family }: ChangeRequest & { person: Person; family: Family | null },
): Promise<Pick<LogDraft, 'before' | 'after'>> {
  const { tx, now } = write;
  const { photoUrl, familyPhotoUrl, ...details } = changes as StoredChanges;
  await tx.photo.updateMany({ where: { changeRequestId: id }, data: { changeRequestId: null } });
  if (familyPhotoUrl) {
    if (!family) throw new Refusal('no_family_for_photo');
    await tx.family.update({
      where: { id: family.id },
      data: { photoId: photoIdOf(familyPhotoUrl) },
    });
  }
  const { difference } = await changePerson(write, person, valuesAfter(details, person));
  // An approval raises the version by one, whichever of its parts changed something.
  await tx.person.update({
    where: { id: person.id },
    data: { photoId: photoUrl && photoIdOf(photoUrl), version: person.version + 1, updatedAt: now },
  });
  return {
    before: difference?.before,
    after: {
      ...difference?.after,
      ...(photoUrl && { photo: true }),
      ...(familyPhotoUrl && { familyPhoto: true, family: family?.name ?? null }),
    },
  };
}

export const findChangeRequest: FindUndecided = async (write, id) => {
  const { tx, churchId } = write;
  const request = await tx.changeRequest.findFirst({
    where: { id, churchId },
    include: { person: true, family: true },
  });
  if (!request) return null;
  if (!UNDECIDED.includes(request.status)) throw new Refusal('already_decided');
  const { person } = request;
  const entry = {
    entity: 'changeRequest' as const,
    entityId: id,
    label: fullName(person),
    about: [person.id, request.requestedBy].concat(request.familyId ?? []),
  };

  return {
    async approve({ version, housemateIds }) {
      if (request.status === 'pending' && request.baseVersion !== person.version) {
        await tx.changeRequest.update({ where: { id }, data: { status: 'stale' } });
        return { result: 'stale', log: [{ ...entry, action: 'mark_stale' }] };
      }
      if (request.status === 'stale' && version !== person.version) throw new Refusal('stale');
      const applied = await applyChanges(write, request);
      const { address } = request.changes as StoredChanges;
      const moved = await moveHousemates(write, person, address, housemateIds);
      await tx.changeRequest.update({
        where: { id },
        data: { status: 'approved', ...decidedIn(write) },
      });
      const changed = viewPerson(await findPerson(write, person.id), SEES_EVERYTHING);
      const family = request.familyId
        ? viewFamily(await findFamily(write, request.familyId))
        : undefined;
      return {
        result: { status: 'approved', people: [changed, ...moved.result], family },
        log: [{ ...entry, action: 'approve', ...applied }, ...moved.log],
      };
    },

    async reject(reason) {
      await tx.photo.deleteMany({ where: { changeRequestId: id } });
      await tx.changeRequest.update({
        where: { id },
        data: { status: 'rejected', reason, ...decidedIn(write) },
      });
      return { result: 'rejected', log: [{ ...entry, action: 'reject', after: { reason } }] };
    },
  };
};
