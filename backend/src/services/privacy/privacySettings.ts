import {
  differences,
  fullName,
  inFieldOrder,
  type Child,
  type Privacy,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import type { Person as PersonRow } from '../../generated/client';
import { found, Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { findPerson } from '../directory/personRecords';
import { appendLog, writeAsMember, type ChurchWrite } from '../write/churchWrite';
import { fieldsHiddenFrom } from './seenBy';

/** Those whose privacy a parent sets: their children who live with them and have no account. */
export async function childrenOf(
  db: Queries,
  parent: Pick<PersonRow, 'id' | 'familyId'> | null,
): Promise<Child[]> {
  if (!parent?.familyId) return [];
  return db.person.findMany({
    where: {
      familyId: parent.familyId,
      status: 'active',
      user: null,
      relations: { some: { relatedPersonId: parent.id, kind: 'parent' } },
    },
    select: { id: true, firstName: true, lastName: true, privateFields: true, unlisted: true },
    orderBy: [{ firstName: 'asc' }, { id: 'asc' }],
  });
}

async function refuseUnlessTheirs(
  { tx, churchId }: ChurchWrite,
  userId: string,
  personId: string,
): Promise<void> {
  const { role, person } = await tx.user.findUniqueOrThrow({
    where: { id: userId },
    select: { role: true, person: true },
  });
  if (role === 'admin' || person?.id === personId) return;
  if ((await childrenOf(tx, person)).some(({ id }) => id === personId)) return;
  // Another answer than "not found" would tell that an unlisted person is there.
  found(await fieldsHiddenFrom(tx, { churchId, role }, personId));
  throw new Refusal('not_your_privacy');
}

function asLogged({ privateFields, unlisted }: Privacy) {
  return { privateFields: privateFields.join(', '), unlisted };
}

/** A setting and no edit: the version stays, so that a waiting request does not go stale. */
export function setPrivacy(
  context: Context,
  member: Member,
  personId: string,
  { privateFields, unlisted }: Privacy,
): Promise<Privacy> {
  const wanted = { privateFields: inFieldOrder(privateFields), unlisted };
  return writeAsMember(context, member, async (write) => {
    await refuseUnlessTheirs(write, member.id, personId);
    const person = await findPerson(write, personId);
    const difference = differences(asLogged(person), asLogged(wanted));
    if (!difference) return wanted;
    await write.tx.person.update({ where: { id: personId }, data: wanted });
    await appendLog(write, member.id, [
      {
        action: 'update',
        entity: 'person',
        entityId: personId,
        label: fullName(person),
        ...difference,
      },
    ]);
    return wanted;
  });
}
