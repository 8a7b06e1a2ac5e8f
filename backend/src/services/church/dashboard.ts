import { dateParts, wallClock, type CalendarDate, type Dashboard } from '@church-directory/core';
import { lastBackupTime } from '../../backup/lastBackup';
import type { Context } from '../../context';
import { found } from '../../refusal';
import type { Member } from '../auth/caller';

const MONTHS_SHOWN = 12;

/** As `YYYY-MM`, oldest first. */
function monthsUpTo(today: CalendarDate): string[] {
  const { year, month } = dateParts(today);
  return Array.from({ length: MONTHS_SHOWN }, (_, index) =>
    new Date(Date.UTC(Number(year), month - MONTHS_SHOWN + index)).toISOString().slice(0, 7),
  );
}

type Figures = Omit<Dashboard, 'newMembers' | 'lastBackupAt'> & {
  joined: Record<string, number> | null;
};

export async function readDashboard({ db, clock }: Context, admin: Member): Promise<Dashboard> {
  const { churchId } = admin;
  const months = monthsUpTo(wallClock(admin.church.timeZone, clock()).date);
  const [figures] = await db.$queryRaw<Figures[]>`
    SELECT
      (SELECT count(*) FROM "Person" WHERE "churchId" = ${churchId} AND "status" = 'active')::int
        AS "activeMembers",
      ((SELECT count(*) FROM "Application" WHERE "churchId" = ${churchId} AND "status" = 'pending') +
       (SELECT count(*) FROM "ChangeRequest"
        WHERE "churchId" = ${churchId} AND "status" IN ('pending', 'stale')) +
       (SELECT count(*) FROM "DeletionRequest" WHERE "churchId" = ${churchId} AND "status" = 'open'))::int
        AS "pendingItems",
      (SELECT count(*) FROM "Group" WHERE "churchId" = ${churchId})::int AS "groupCount",
      (SELECT json_object_agg("month", "count") FROM (
        SELECT left("joinDate", 7) AS "month", count(*) FROM "Person"
        WHERE "churchId" = ${churchId} AND "status" = 'active' AND "joinDate" >= ${`${months[0]}-01`}
        GROUP BY 1
      ) months) AS "joined"`;
  const { joined, ...totals } = found(figures);
  return {
    ...totals,
    newMembers: months.map((month) => ({ month, count: joined?.[month] ?? 0 })),
    lastBackupAt: await lastBackupTime(db),
  };
}
