import {
  BIRTHDAY_ALERT_HOUR,
  birthdayNoticeId,
  birthdayMessage,
  monthDaysOn,
  wallClock,
  type CalendarDate,
  type Language,
  type Named,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { writeChurch, type ChurchWrite } from '../write/churchWrite';

interface Untold extends Named {
  userId: string;
  personId: string;
  language: Language;
}

/** The followers who may see a birthday that falls on `day`, and have no notice of it yet. */
function findUntold(db: Queries, churchId: string, day: CalendarDate): Promise<Untold[]> {
  return db.$queryRaw<Untold[]>`
    SELECT f."userId", f."personId", u."language", p."firstName", p."lastName"
    FROM "Person" p
    JOIN "BirthdayFollow" f ON f."personId" = p."id"
    JOIN "User" u ON u."id" = f."userId" AND u."status" = 'active'
    CROSS JOIN seen_by(${churchId}, u."role", p) seen
    WHERE p."churchId" = ${churchId} AND p."status" = 'active'
      AND right(p."birthday", 5) = ANY (${monthDaysOn(day)})
      AND 'birthday' <> ALL (seen."hiddenFields")
      AND NOT EXISTS (
        SELECT FROM "Notice" n
        WHERE n."userId" = f."userId" AND n."id" = format(${birthdayNoticeId('%s', day)}, p."id"))`;
}

async function tell({ tx, churchId, now }: ChurchWrite, day: CalendarDate): Promise<void> {
  const untold = await findUntold(tx, churchId, day);
  await tx.notice.createMany({
    data: untold.map(({ userId, personId, language, ...name }) => ({
      id: birthdayNoticeId(personId, day),
      kind: 'birthday' as const,
      churchId,
      userId,
      personId,
      createdAt: now,
      ...birthdayMessage(name, language),
    })),
  });
}

/**
 * Any run between 08:00 and midnight stores what is still missing, so a restart or a clock change
 * neither skips nor repeats a notice. It looks before it locks: a write makes every device read.
 */
export async function storeBirthdayNotices(context: Context): Promise<void> {
  const churches = await context.db.church.findMany({ select: { id: true, timeZone: true } });
  for (const { id, timeZone } of churches) {
    const { date, hour } = wallClock(timeZone, context.clock());
    if (hour >= BIRTHDAY_ALERT_HOUR && (await findUntold(context.db, id, date)).length > 0)
      await writeChurch(context, id, (write) => tell(write, date));
  }
}
