import type { LogEntity, LoggedValues } from '@church-directory/core';
import type { Queries } from '../../database/queries';
import { Prisma, type ActionLog } from '../../generated/client';

/** The ids by which the log knows what has been erased. */
export interface Erased {
  /** Of the user, their applications and their person. */
  ownIds: string[];
  /** Of their families that no one is left in. */
  familyIds: string[];
}

const BLANK = { label: null, before: Prisma.DbNull, after: Prisma.DbNull };

/** Such an entry is about its own entity, and names other people only in `PERSON_FIELDS`. */
const MAY_ONLY_MENTION: LogEntity[] = ['person', 'relation', 'user', 'directory'];
const PERSON_FIELDS = ['person', 'relatedPerson', 'relatives'];

async function forgetActor(tx: Queries, ownIds: string[]): Promise<void> {
  await tx.actionLog.updateMany({
    where: { OR: [{ actorUserId: { in: ownIds } }, { actorPersonId: { in: ownIds } }] },
    data: { actorName: null, actorPersonId: null },
  });
}

/** What an entry that stays must lose, as a test of each of its values. */
async function erasedValuesIn(tx: Queries, { about }: ActionLog, { ownIds, familyIds }: Erased) {
  const mentions = (ids: string[]) => about.some((id) => ids.includes(id));
  const remaining = await tx.family.findMany({ where: { id: { in: about } } });
  return ([field, value]: [string, unknown]) =>
    value !== null &&
    (field === 'family'
      ? mentions(familyIds) && !remaining.some(({ name }) => name === value)
      : mentions(ownIds) && PERSON_FIELDS.includes(field));
}

async function removeMentions(tx: Queries, entry: ActionLog, erased: Erased): Promise<void> {
  const isErased = await erasedValuesIn(tx, entry, erased);
  const erasedFields = new Set(entry.erasedFields);
  function kept(side: Prisma.JsonValue) {
    if (side === null) return undefined;
    const values = Object.entries(side as LoggedValues);
    for (const [field] of values.filter(isErased)) erasedFields.add(field);
    return Object.fromEntries(values.filter((value) => !isErased(value)));
  }
  const values = { before: kept(entry.before), after: kept(entry.after) };
  // An account is labelled with the name of its person.
  const user =
    entry.entity === 'user' ? await tx.user.findUnique({ where: { id: entry.entityId } }) : null;
  await tx.actionLog.update({
    where: { id: entry.id },
    data: { ...values, erasedFields: [...erasedFields], label: user?.email },
  });
}

/**
 * Blanks the entries about someone, in every church that they applied to. An entry about someone
 * else stays, without the values that name them or their family.
 */
export async function eraseFromLog(tx: Queries, erased: Erased): Promise<void> {
  const { ownIds, familyIds } = erased;
  const ids = [...ownIds, ...familyIds];
  await forgetActor(tx, ownIds);
  await tx.actionLog.updateMany({
    where: {
      about: { hasSome: ids },
      OR: [
        { entityId: { in: ids } },
        { about: { hasSome: ownIds }, entity: { notIn: MAY_ONLY_MENTION } },
      ],
    },
    data: { ...BLANK, erasedFields: [] },
  });
  const mentioning = await tx.actionLog.findMany({
    where: { about: { hasSome: ids }, label: { not: null }, entity: { not: 'directory' } },
  });
  for (const entry of mentioning) await removeMentions(tx, entry, erased);
}
