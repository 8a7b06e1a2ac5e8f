import { fullName, type LoggedValues, type NewPerson, type Person } from '@church-directory/core';
import type { Person as PersonRow } from '../../generated/client';
import type { ChurchWrite, LogDraft, Logged } from '../write/churchWrite';
import { changePerson } from './personRecords';
import { SEES_EVERYTHING, viewPerson } from './personView';

export type EditedValues = Partial<NewPerson>;

async function withFamilyName(
  { tx }: ChurchWrite,
  { familyId, ...details }: EditedValues,
): Promise<LoggedValues> {
  if (familyId === undefined) return details;
  const family = familyId ? await tx.family.findUnique({ where: { id: familyId } }) : null;
  return { ...details, family: family?.name ?? null };
}

export async function personEntry(
  write: ChurchWrite,
  person: PersonRow,
  { before, after }: { before?: EditedValues; after: EditedValues },
): Promise<LogDraft> {
  return {
    action: before ? 'update' : 'create',
    entity: 'person',
    entityId: person.id,
    label: fullName(person),
    before: before && (await withFamilyName(write, before)),
    after: await withFamilyName(write, after),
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
