import { fullName, splitName, type Approval } from '@church-directory/core';
import type { Application, Person, User } from '../../../generated/client';
import { Refusal } from '../../../refusal';
import type { ChurchWrite, LogDraft } from '../../write/churchWrite';
import { restorePeople } from '../../directory/archiving';
import { findPerson, insertPerson } from '../../directory/personRecords';
import { SEES_EVERYTHING, viewPerson } from '../../directory/personView';
import { decidedIn, type FindUndecided } from './undecided';

/** A person needs a last name, so a name of one word gets a dash for an admin to replace. */
const asName = (guess: string) => [...guess].slice(0, 50).join('').trim() || '-';

function createPerson(
  write: ChurchWrite,
  { name, phone, user }: Application & { user: User },
  confirmed: Approval,
): Promise<Person> {
  const guess = splitName(name);
  return insertPerson(write, {
    firstName: confirmed.firstName ?? asName(guess.firstName),
    lastName: confirmed.lastName ?? asName(guess.lastName),
    email: user.email,
    phone,
    joinDate: write.today,
  });
}

/** Someone who comes back under a new address has left a suspended account behind. */
async function restoreForLinking(write: ChurchWrite, personId: string): Promise<LogDraft[]> {
  const [restored] = await restorePeople(write, [personId]);
  if (!restored) return [];
  const unlinked = await write.tx.user.updateManyAndReturn({
    where: { personId, status: 'suspended' },
    data: { personId: null },
  });
  const unlinkings = unlinked.map(({ id, email }): LogDraft => ({
    action: 'update',
    entity: 'user',
    entityId: id,
    label: email,
    before: { person: restored.label ?? null },
    after: { person: null },
    about: [personId],
  }));
  return [restored, ...unlinkings];
}

async function linkablePerson(write: ChurchWrite, personId: string): Promise<Person> {
  const person = await findPerson(write, personId);
  if (person.status !== 'active') throw new Refusal('link_archived');
  if (await write.tx.user.count({ where: { personId } })) throw new Refusal('link_taken');
  return person;
}

export const findApplication: FindUndecided = async (write, id) => {
  const { tx, churchId } = write;
  const application = await tx.application.findFirst({
    where: { id, churchId },
    include: { user: true },
  });
  if (!application) return null;
  if (application.status !== 'pending') throw new Refusal('already_decided');
  const { userId, name, user } = application;
  const entry = { entity: 'application', entityId: id, label: name } as const;

  return {
    async approve(approval) {
      const { personId, restore } = approval;
      const restoring = personId && restore ? await restoreForLinking(write, personId) : [];
      const person = personId
        ? await linkablePerson(write, personId)
        : await createPerson(write, application, approval);
      await tx.user.update({
        where: { id: userId },
        data: { churchId, personId: person.id, status: 'active' },
      });
      await tx.application.update({
        where: { id },
        data: { status: 'approved', ...decidedIn(write) },
      });
      const after = { email: user.email, person: fullName(person) };
      return {
        result: { status: 'approved', people: [viewPerson(person, SEES_EVERYTHING)] },
        log: [...restoring, { ...entry, action: 'approve', after, about: [userId, person.id] }],
      };
    },

    async reject(reason) {
      await tx.application.update({
        where: { id },
        data: { status: 'rejected', reason, ...decidedIn(write) },
      });
      return {
        result: 'rejected',
        log: [{ ...entry, action: 'reject', after: { reason }, about: [userId] }],
      };
    },
  };
};
