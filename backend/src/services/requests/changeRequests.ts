import {
  differences,
  futureDateProblems,
  valuesAfter,
  type ChangeRequest,
  type NewPhotoRequest,
  type PersonChanges,
} from '@church-directory/core';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import type { Person as PersonRow } from '../../generated/client';
import { found, Refusal, refuseProblems } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsMember, type ChurchWrite } from '../write/churchWrite';
import { photoUrl } from '../directory/personView';
import { preparePhoto, storePhoto, type PreparedPhoto } from '../directory/photos';
import { UNDECIDED, viewChangeRequest } from './requestViews';

function editedFields(write: ChurchWrite, person: PersonRow, sent: PersonChanges): PersonChanges {
  const edited = differences<PersonChanges>(person, valuesAfter(sent, person))?.after ?? {};
  const problems = Object.entries(futureDateProblems(edited, write.today));
  refuseProblems(Object.fromEntries(problems.map(([field, name]) => [`changes.${field}`, name])));
  if (!edited.birthday) return edited;
  if (sent.birthYear === null) return { ...edited, birthYear: null };
  // As it was sent, so that one without a year takes whichever year is stored at approval.
  return { ...edited, birthday: sent.birthday };
}

interface Submission {
  requestedBy: string;
  sent: NewPhotoRequest;
  idempotencyKey: string | undefined;
}

async function findRepeated(
  db: Queries,
  { requestedBy, idempotencyKey }: Submission,
): Promise<ChangeRequest | null> {
  const row =
    idempotencyKey &&
    (await db.changeRequest.findFirst({ where: { requestedBy, idempotencyKey } }));
  return row ? viewChangeRequest(row) : null;
}

/** Answers the sender's record, unless they may not ask for this now. */
async function requesterOf(db: Queries, { requestedBy, sent }: Submission): Promise<PersonRow> {
  const person = await db.person.findFirst({
    where: { user: { id: requestedBy }, status: 'active' },
  });
  if (!person) throw new Refusal('no_own_record');
  if (await db.changeRequest.count({ where: { personId: person.id, status: { in: UNDECIDED } } }))
    throw new Refusal('request_pending');
  if (sent.familyPhoto && !person.familyId) throw new Refusal('no_family_for_photo');
  return person;
}

async function store(
  write: ChurchWrite,
  submission: Submission,
  { photo, familyPhoto }: { photo?: PreparedPhoto; familyPhoto?: PreparedPhoto },
): Promise<ChangeRequest> {
  const { tx, churchId, now } = write;
  const { requestedBy, sent, idempotencyKey } = submission;
  const person = await requesterOf(tx, submission);
  const edited = editedFields(write, person, sent.changes ?? {});
  if (Object.keys(edited).length === 0 && !photo && !familyPhoto)
    throw new Refusal('nothing_to_change');

  const { id } = await tx.changeRequest.create({
    data: {
      churchId,
      personId: person.id,
      familyId: familyPhoto && person.familyId,
      requestedBy,
      changes: {},
      baseVersion: sent.baseVersion ?? person.version,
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
}

/** Decoding a photo is costly, so what would refuse the request is asked first, and again under the lock. */
async function submit(
  context: Context,
  member: Member,
  submission: Submission,
): Promise<ChangeRequest> {
  const repeated = await findRepeated(context.db, submission);
  if (repeated) return repeated;
  const { photo, familyPhoto } = submission.sent;
  if (photo || familyPhoto) await requesterOf(context.db, submission);
  const photos = {
    photo: photo && (await preparePhoto(photo)),
    familyPhoto: familyPhoto && (await preparePhoto(familyPhoto)),
  };
  return writeAsMember(
    context,
    member,
    async (write) => (await findRepeated(write.tx, submission)) ?? store(write, submission, photos),
  );
}

/** By user. Their requests take turns, so that of several sent together only the first is decoded. */
const turns = new Map<string, LimitFunction>();

export function requestChange(
  context: Context,
  member: Member,
  sent: NewPhotoRequest,
  idempotencyKey?: string,
): Promise<ChangeRequest> {
  const inTurn = turns.get(member.id) ?? pLimit(1);
  turns.set(member.id, inTurn);
  return inTurn(() =>
    submit(context, member, { requestedBy: member.id, sent, idempotencyKey }).finally(() => {
      if (inTurn.pendingCount === 0) turns.delete(member.id);
    }),
  );
}

/** Its photos go with it. */
export function withdrawChangeRequest(
  context: Context,
  member: Member,
  idOrKey: string,
): Promise<void> {
  return writeAsMember(context, member, async ({ tx }) => {
    const { id, status } = found(
      await tx.changeRequest.findFirst({
        where: { requestedBy: member.id, OR: [{ id: idOrKey }, { idempotencyKey: idOrKey }] },
      }),
    );
    if (!UNDECIDED.includes(status)) throw new Refusal('request_answered');
    await tx.changeRequest.delete({ where: { id } });
  });
}
