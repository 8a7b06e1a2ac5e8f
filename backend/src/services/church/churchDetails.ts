import { differences, type Church, type ChurchChange } from '@church-directory/core';
import type { Context } from '../../context';
import type { Member } from '../auth/caller';
import { unusedJoinCode } from './churches';
import { writeAsAdmin, type ChurchWrite, type Logged } from '../write/churchWrite';

async function storeDetails(
  { tx, churchId }: ChurchWrite,
  wanted: Partial<Church>,
): Promise<Logged<Church>> {
  const where = { id: churchId };
  const current = await tx.church.findUniqueOrThrow({ where });
  const difference = differences<Church>(current, wanted);
  if (!difference) return { result: current, log: [] };
  const church = await tx.church.update({ where, data: difference.after });
  return {
    result: church,
    log: [
      { action: 'update', entity: 'church', entityId: churchId, label: church.name, ...difference },
    ],
  };
}

export function changeChurch(
  context: Context,
  admin: Member,
  change: ChurchChange,
): Promise<Church> {
  return writeAsAdmin(context, admin, (write) => storeDetails(write, change));
}

/** Applications that were made with the old code stay in the Inbox. */
export function renewJoinCode(context: Context, admin: Member): Promise<Church> {
  return writeAsAdmin(context, admin, async (write) =>
    storeDetails(write, { joinCode: await unusedJoinCode(write.tx) }),
  );
}
