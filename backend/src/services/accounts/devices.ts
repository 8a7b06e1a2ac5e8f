import type { DeviceRegistration } from '@church-directory/core';
import type { Context } from '../../context';
import type { Member } from '../auth/caller';

export const DEVICES_PER_USER = 20;

/** A device belongs to whoever registered it last. One that is dropped registers again at its next launch. */
export async function registerDevice(
  { db }: Context,
  { id: userId }: Member,
  { token, platform }: DeviceRegistration,
): Promise<void> {
  await db.deviceToken.upsert({
    where: { token },
    create: { token, userId, platform },
    update: { userId, platform },
  });
  await db.$executeRaw`
    DELETE FROM "DeviceToken" WHERE "token" IN (
      SELECT "token" FROM "DeviceToken" WHERE "userId" = ${userId}
      ORDER BY "token" <> ${token} OFFSET ${DEVICES_PER_USER})`;
}
