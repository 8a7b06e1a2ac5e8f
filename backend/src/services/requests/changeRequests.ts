import {
  differences,
  futureDateProblems,
  valuesAfter,
  type ChangeRequest,
  type NewPhotoRequest,
  type PersonChanges,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Person as PersonRow } from '../../generated/client';
import { Refusal, refuseProblems } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsMember, type ChurchWrite } from '../write/churchWrite';
import { photoUrl } from '../directory/personView';
import { preparePhoto, storePhoto } from '../directory/photos';
import { UNDECIDED, viewChangeRequest } from './requestViews';

function editedFields(write: ChurchWrite, person: PersonRow, sent: PersonChanges): PersonChanges {
  const edited = differences<PersonChanges>(person, valuesAfter(sent, person))?.after ?? {};
  const problems = Object.entries(futureDateProblems(edited, write.today));
  refuseProblems(Object.fromEntries(problems.map(([field, name]) => [`changes.${field}`, name])));
  // As it was sent, so that one without a year takes whichever year is stored at approval.
  return edited.birthday ? { ...edited, birthday: sent.birthday } : edited;
}

export async function requestChange(
  context: Context,
  member: Member,
  sent: NewPhotoRequest,
  idempotencyKey?: string,
): Promise<ChangeRequest> {
  const photo = sent.photo && (await preparePhoto(sent.photo));
  const familyPhoto = sent.familyPhoto && (await preparePhoto(sent.familyPhoto));

  return writeAsMember(context, member, async (write) => {
    const { tx, churchId, now } = write;
    const requestedBy = member.id;
    const repeated =
      idempotencyKey &&
      (await tx.changeRequest.findFirst({ where: { requestedBy, idempotencyKey } }));
    if (repeated) return viewChangeRequest(repeated);

    const { person } = await tx.user.findUniqueOrThrow({
      where: { id: requestedBy },
      select: { person: true },
    });
    if (person?.status !== 'active') throw new Refusal('no_own_record');
    const personId = person.id;
    if (await tx.changeRequest.count({ where: { personId, status: { in: UNDECIDED } } }))
      throw new Refusal('request_pending');
    if (familyPhoto && !person.familyId) throw new Refusal('no_family_for_photo');
    const edited = editedFields(write, person, sent.changes ?? {});
    if (Object.keys(edited).length === 0 && !photo && !familyPhoto)
      throw new Refusal('nothing_to_change');

    const baseVersion = sent.baseVersion ?? person.version;
    const { id } = await tx.changeRequest.create({
      data: {
        churchId,
        personId,
        requestedBy,
        changes: {},
        baseVersion,
        idempotencyKey,
        createdAt: now,
      },
    });
    const changes = {
      ...edited,
      ...(photo && { photoUrl: photoUrl(await storePhoto(write, photo, id)) }),
      ...(familyPhoto && { familyPhotoUrl: photoUrl(await storePhoto(write, familyPhoto, id)) }),
    };
    return viewChangeRequest(await tx.changeRequest.update({ where: { id }, data: { changes } }));
  });
}
