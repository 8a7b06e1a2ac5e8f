import {
  differences,
  fullName,
  inFieldOrder,
  type Me,
  type Privacy,
  type PrivacyReply,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import type { Person as PersonRow } from '../../generated/client';
import { found, Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { viewPerson } from '../directory/personView';
import { appendLog, writeAsMember } from '../write/churchWrite';
import { fieldsHiddenFrom } from './seenBy';

/** Those whose privacy a parent sets: their children who live with them and have no account. */
export async function childrenOf(
  db: Queries,
  parent: Pick<PersonRow, 'id' | 'familyId'> | null,
): Promise<Me['children']> {
  if (!parent?.familyId) return [];
  return db.person.findMany({
    where: {
      familyId: parent.familyId,
      status: 'active',
      user: null,
      relations: { some: { relatedPersonId: parent.id, kind: 'parent' } },
    },
    select: { id: true, firstName: true, lastName: true },
    orderBy: [{ firstName: 'asc' }, { id: 'asc' }],
  });
}

/** The role is read again, since a write may have waited for the lock. */
async function findIfTheirs(
  db: Queries,
  { id, churchId }: Member,
  personId: string,
): Promise<PersonRow> {
  const person = found(await db.person.findFirst({ where: { id: personId, churchId } }));
  const { role, person: own } = found(
    await db.user.findUnique({ where: { id }, select: { role: true, person: true } }),
  );
  if (role === 'admin' || own?.id === personId) return person;
  if ((await childrenOf(db, own)).some((child) => child.id === personId)) return person;
  // Another answer than "not found" would tell that an unlisted person is there.
  found(await fieldsHiddenFrom(db, { churchId, role }, personId));
  throw new Refusal('not_your_privacy');
}

async function describePrivacy(db: Queries, person: PersonRow): Promise<PrivacyReply> {
  const { id, churchId, privateFields, unlisted } = person;
  const role = 'member';
  const hiddenFields = await fieldsHiddenFrom(db, { churchId, role }, id);
  return {
    privateFields,
    unlisted,
    shown: hiddenFields && viewPerson(person, { role, hiddenFields }),
  };
}

export async function readPrivacy(
  { db }: Context,
  member: Member,
  personId: string,
): Promise<PrivacyReply> {
  return describePrivacy(db, await findIfTheirs(db, member, personId));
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
): Promise<PrivacyReply> {
  const wanted = { privateFields: inFieldOrder(privateFields), unlisted };
  return writeAsMember(context, member, async (write) => {
    const { tx } = write;
    const person = await findIfTheirs(tx, member, personId);
    const difference = differences(asLogged(person), asLogged(wanted));
    if (difference) {
      await tx.person.update({ where: { id: personId }, data: wanted });
      await appendLog(write, member.id, [
        {
          action: 'update',
          entity: 'person',
          entityId: personId,
          label: fullName(person),
          ...difference,
        },
      ]);
    }
    return describePrivacy(tx, { ...person, ...wanted });
  });
}
