import type { Family, FamilyEdit, NewFamily, Person } from '@church-directory/core';
import type { Context } from '../../context';
import type { Family as FamilyRow } from '../../generated/client';
import { found } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite, type LogDraft } from '../write/churchWrite';
import { createOnce } from '../write/createOnce';
import { uncontestedDifferences } from '../write/edits';
import { changeAndLog } from './personChanges';
import { findPerson } from './personRecords';
import { viewFamily } from './personView';

export async function findFamily({ tx, churchId }: ChurchWrite, id: string): Promise<FamilyRow> {
  return found(await tx.family.findFirst({ where: { id, churchId } }));
}

export function aboutFamily(family: FamilyRow): Pick<LogDraft, 'entity' | 'entityId' | 'label'> {
  return { entity: 'family', entityId: family.id, label: family.name };
}

export function createFamily(
  context: Context,
  admin: Member,
  { name, personId }: NewFamily,
  idempotencyKey?: string,
): Promise<Family> {
  return createOnce(context, admin, {
    scope: ['family', personId],
    idempotencyKey,
    async find({ tx }, id) {
      const family = await tx.family.findUnique({ where: { id } });
      return family && viewFamily(family);
    },
    async create(write, id) {
      const family = await write.tx.family.create({ data: { id, name, churchId: write.churchId } });
      const log: LogDraft[] = [{ action: 'create', ...aboutFamily(family), after: { name } }];
      if (personId) {
        const person = await findPerson(write, personId);
        log.push(...(await changeAndLog(write, person, { familyId: family.id })).log);
      }
      return { result: viewFamily(family), log };
    },
  });
}

export function renameFamily(
  context: Context,
  admin: Member,
  id: string,
  { was, ...wanted }: FamilyEdit,
): Promise<Family> {
  return writeAsAdmin(context, admin, async (write) => {
    const current = await findFamily(write, id);
    const difference = uncontestedDifferences({ name: current.name }, wanted, was);
    if (!difference) return { result: viewFamily(current), log: [] };
    const family = await write.tx.family.update({ where: { id }, data: difference.after });
    return {
      result: viewFamily(family),
      log: [{ action: 'update', ...aboutFamily(family), ...difference }],
    };
  });
}

/** Its people stay, with no family. */
export function removeFamily(context: Context, admin: Member, id: string): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const family = await findFamily(write, id);
    await write.tx.person.updateMany({
      where: { familyId: id },
      data: { familyId: null, version: { increment: 1 }, updatedAt: write.now },
    });
    await write.tx.family.delete({ where: { id } });
    return {
      result: undefined,
      log: [{ action: 'delete', ...aboutFamily(family), before: { name: family.name } }],
    };
  });
}

/** Joining takes the person out of any other family. Leaving one they are not in changes nothing. */
export function setFamilyMember(
  context: Context,
  admin: Member,
  { id, personId }: { id: string; personId: string },
  move: 'join' | 'leave',
): Promise<Person> {
  return writeAsAdmin(context, admin, async (write) => {
    await findFamily(write, id);
    const person = await findPerson(write, personId);
    if (move === 'join') return changeAndLog(write, person, { familyId: id });
    return changeAndLog(write, person, person.familyId === id ? { familyId: null } : {});
  });
}
