import {
  differences,
  fullName,
  type ArchiveOptions,
  type LoggedValues,
  type NewPerson,
  type Person,
  type PersonEdit,
  type RestoreReply,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Person as PersonRow } from '../../generated/client';
import { Refusal } from '../../refusal';
import { archivePeople, restorePeople } from './archiving';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite, type LogDraft, type Logged } from '../write/churchWrite';
import { createOnce } from '../write/createOnce';
import { eraseRecords } from './erasure';
import { keepAnAdmin } from '../accounts/lastAdmin';
import { changePerson, findPerson, insertPerson } from './personRecords';
import { SEES_EVERYTHING, viewPerson } from './personView';

type EditedValues = Partial<NewPerson>;

async function inWords(
  { tx }: ChurchWrite,
  { familyId, ...details }: EditedValues,
): Promise<LoggedValues> {
  if (familyId === undefined) return details;
  const family = familyId ? await tx.family.findUnique({ where: { id: familyId } }) : null;
  return { ...details, family: family?.name ?? null };
}

async function personEntry(
  write: ChurchWrite,
  person: PersonRow,
  { before, after }: { before?: EditedValues; after: EditedValues },
): Promise<LogDraft> {
  return {
    action: before ? 'update' : 'create',
    entity: 'person',
    entityId: person.id,
    label: fullName(person),
    before: before && (await inWords(write, before)),
    after: await inWords(write, after),
    about: [before?.familyId, after.familyId].filter((id) => id != null),
  };
}

export async function changeAndLog(
  write: ChurchWrite,
  current: PersonRow,
  values: EditedValues,
): Promise<Logged<Person>> {
  const { person, difference } = await changePerson(write, current, values);
  return {
    result: viewPerson(person, SEES_EVERYTHING),
    log: difference ? [await personEntry(write, person, difference)] : [],
  };
}

export function createPerson(
  context: Context,
  admin: Member,
  values: NewPerson,
  idempotencyKey?: string,
): Promise<Person> {
  return createOnce(context, admin, {
    draft: ['person', values],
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
  { version, ...values }: PersonEdit,
): Promise<Person> {
  return writeAsAdmin(context, admin, async (write) => {
    const current = await findPerson(write, id);
    // Retry after a lost reply carries the old version, but overwrites nothing.
    if (current.version !== version && differences<EditedValues>(current, values))
      throw new Refusal('edited_meanwhile');
    return changeAndLog(write, current, values);
  });
}

async function clearSpouseAnniversaries(write: ChurchWrite, personId: string): Promise<LogDraft[]> {
  const spouses = await write.tx.person.findMany({
    where: { status: 'active', relatedFrom: { some: { personId, kind: 'spouse' } } },
  });
  const log: LogDraft[] = [];
  for (const spouse of spouses)
    log.push(...(await changeAndLog(write, spouse, { anniversary: null })).log);
  return log;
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
    if (clearSpouseAnniversary) log.push(...(await clearSpouseAnniversaries(write, id)));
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
