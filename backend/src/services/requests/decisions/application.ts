import { fullName, splitName, type Approval } from '@church-directory/core';
import type { Application, Person, User } from '../../../generated/client';
import { Refusal } from '../../../refusal';
import type { ChurchWrite } from '../../write/churchWrite';
import { findPerson, insertPerson } from '../../directory/personRecords';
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
      const person = approval.personId
        ? await linkablePerson(write, approval.personId)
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
        result: 'approved',
        log: [{ ...entry, action: 'approve', after, about: [userId, person.id] }],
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
