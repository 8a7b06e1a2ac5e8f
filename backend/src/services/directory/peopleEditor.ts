import {
  differences,
  type ArchiveOptions,
  type NewPerson,
  type Person,
  type PersonEdit,
  type RestoreReply,
} from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import { archivePeople, restorePeople } from './archiving';
import type { Member } from '../auth/caller';
import { writeAsAdmin } from '../write/churchWrite';
import { createOnce } from '../write/createOnce';
import { eraseRecords } from './erasure';
import { keepAnAdmin } from '../accounts/lastAdmin';
import { clearPartnersAnniversary, moveHousemates } from './households';
import { changeAndLog, personEntry, type EditedValues } from './personChanges';
import { findPerson, insertPerson } from './personRecords';
import { SEES_EVERYTHING, viewPerson } from './personView';

export function createPerson(
  context: Context,
  admin: Member,
  values: NewPerson,
  idempotencyKey?: string,
): Promise<Person> {
  return createOnce(context, admin, {
    scope: ['person'],
    idempotencyKey,
    async find({ tx }, id) {
      const person = await tx.person.findUnique({ where: { id } });
      return person && viewPerson(person, SEES_EVERYTHING);
    },
    async create(write, id) {
      const person = await insertPerson(write, { ...values, id });
      const after = Object.fromEntries(Object.entries(values).filter(([, value]) => value));
      return {
        result: viewPerson(person, SEES_EVERYTHING),
        log: [await personEntry(write, person, { after })],
      };
    },
  });
}

export function editPerson(
  context: Context,
  admin: Member,
  id: string,
  { version, housemateIds, ...values }: PersonEdit,
): Promise<Person> {
  return writeAsAdmin(context, admin, async (write) => {
    const current = await findPerson(write, id);
    // Retry after a lost reply carries the old version, but overwrites nothing.
    if (current.version !== version && differences<EditedValues>(current, values))
      throw new Refusal('edited_meanwhile');
    const { result, log } = await changeAndLog(write, current, values);
    const moved = await moveHousemates(write, current, values.address, housemateIds);
    return { result, log: [...log, ...moved.log] };
  });
}

export function archivePerson(
  context: Context,
  admin: Member,
  id: string,
  { clearSpouseAnniversary }: ArchiveOptions,
): Promise<Person> {
  return writeAsAdmin(context, admin, async (write) => {
    const log = await archivePeople(write, [id]);
    const person = await findPerson(write, id);
    if (clearSpouseAnniversary) log.push(...(await clearPartnersAnniversary(write, id)));
    return { result: viewPerson(person, SEES_EVERYTHING), log };
  });
}

export function restorePerson(context: Context, admin: Member, id: string): Promise<RestoreReply> {
  return writeAsAdmin(context, admin, async (write) => {
    const log = await restorePeople(write, [id]);
    const person = viewPerson(await findPerson(write, id), SEES_EVERYTHING);
    const suspendedUser = await write.tx.user.findFirst({
      where: { personId: id, status: 'suspended' },
      select: { id: true, email: true },
    });
    return { result: { person, suspendedUser }, log };
  });
}

/** Their user goes with them. */
export function erasePerson(context: Context, admin: Member, id: string): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    await findPerson(write, id);
    const user = await write.tx.user.findUnique({ where: { personId: id } });
    await eraseRecords(write, { userId: user?.id ?? null, personId: id });
    await keepAnAdmin(write);
    return { result: undefined, log: [{ action: 'erase', entity: 'person', entityId: id }] };
  });
}
