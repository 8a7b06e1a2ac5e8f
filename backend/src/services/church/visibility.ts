import { hideableFields, roles, type FieldVisibility } from '@church-directory/core';
import type { Context } from '../../context';
import { Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite } from '../write/churchWrite';

export async function listVisibility({ db }: Context, admin: Member): Promise<FieldVisibility[]> {
  const hidden = await db.fieldVisibility.findMany({
    where: { churchId: admin.churchId, visible: false },
  });
  return hideableFields.flatMap((field) =>
    roles.map((role) => ({
      field,
      role,
      visible: !hidden.some((row) => row.field === field && row.role === role),
    })),
  );
}

/** A follow or an alert would give a hidden birthday away. Call it after a change of role or visibility. */
export async function dropHiddenBirthdays({ tx, churchId }: ChurchWrite): Promise<void> {
  await tx.$executeRaw`
    SELECT drop_unseen_birthdays(${churchId}, array_agg("id")) FROM "Person" WHERE "churchId" = ${churchId}`;
}

export function setVisibility(
  context: Context,
  admin: Member,
  wanted: FieldVisibility,
): Promise<FieldVisibility> {
  const { field, role, visible } = wanted;
  return writeAsAdmin(context, admin, async (write) => {
    if (role === 'admin' && !visible) throw new Refusal('admins_see_all');
    const key = { churchId: write.churchId, field, role };
    const where = { churchId_field_role: key };
    const stored = await write.tx.fieldVisibility.findUnique({ where });
    if ((stored?.visible ?? true) === visible) return { result: wanted, log: [] };

    await write.tx.fieldVisibility.upsert({
      where,
      create: { ...key, visible },
      update: { visible },
    });
    await dropHiddenBirthdays(write);
    return {
      result: wanted,
      log: [
        {
          action: 'update',
          entity: 'visibility',
          entityId: field,
          before: { visible: !visible },
          after: { visible },
        },
      ],
    };
  });
}
