import {
  differences,
  futureDateProblems,
  privateFieldsAfter,
  startingPrivacy,
  type PersonDetails,
} from '@church-directory/core';
import type { Person as PersonRow } from '../../generated/client';
import { found, refuseProblems } from '../../refusal';
import type { ChurchWrite } from '../write/churchWrite';

export type PersonValues = PersonDetails &
  Partial<Pick<PersonRow, 'familyId' | 'photoId' | 'status'>>;

export interface PersonChange {
  person: PersonRow;
  /** `null` when every value was already so, and nothing was written. */
  difference: { before: Partial<PersonValues>; after: Partial<PersonValues> } | null;
}

export async function findPerson({ tx, churchId }: ChurchWrite, id: string): Promise<PersonRow> {
  return found(await tx.person.findFirst({ where: { id, churchId } }));
}

async function check(
  { tx, churchId, today }: ChurchWrite,
  values: Partial<PersonValues>,
): Promise<void> {
  refuseProblems(futureDateProblems(values, today));
  if (values.familyId)
    found(await tx.family.findFirst({ where: { id: values.familyId, churchId } }));
}

export async function insertPerson(
  write: ChurchWrite,
  values: PersonValues & { id?: string },
): Promise<PersonRow> {
  await check(write, values);
  return write.tx.person.create({
    data: {
      ...startingPrivacy(values, write.today),
      ...values,
      churchId: write.churchId,
      updatedAt: write.now,
    },
  });
}

/** Writes the values that differ, and raises the version if any does. */
export async function changePerson(
  write: ChurchWrite,
  current: PersonRow,
  values: Partial<PersonValues>,
): Promise<PersonChange> {
  const difference = differences<PersonValues>(current, values);
  if (!difference) return { person: current, difference };
  await check(write, difference.after);
  const person = await write.tx.person.update({
    where: { id: current.id },
    data: {
      ...difference.after,
      privateFields: privateFieldsAfter(current, difference.after, write.today),
      version: { increment: 1 },
      updatedAt: write.now,
    },
  });
  return { person, difference };
}
