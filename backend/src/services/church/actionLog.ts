import {
  addDays,
  utcOffsetMinutes,
  wallClock,
  type CalendarDate,
  type LogEntry,
  type LogPage,
  type LogQuery,
} from '@church-directory/core';
import type { Context } from '../../context';
import { DAY_MS, MINUTE_MS } from '../../durations';
import { Prisma } from '../../generated/client';
import { found } from '../../refusal';
import type { Member } from '../auth/caller';
import { churchTimeOf } from './churchTime';

const PAGE_SIZE = 50;

/** Where clocks change at midnight, a day may start at 01:00, or have two midnights. */
function startOfDay(timeZone: string, date: CalendarDate): Date {
  const midnight = Date.parse(date);
  const byNearbyOffsets = [-DAY_MS, DAY_MS].map(
    (shift) => midnight - utcOffsetMinutes(timeZone, new Date(midnight + shift)) * MINUTE_MS,
  );
  const earlier = new Date(Math.min(...byNearbyOffsets));
  return wallClock(timeZone, earlier).date === date
    ? earlier
    : new Date(Math.max(...byNearbyOffsets));
}

/** An index serves each combination, so a page costs the same however long the log is. */
function conditionsOf(
  admin: Member,
  { userId, personId, entity, from, to, cursor }: LogQuery,
): Prisma.Sql[] {
  const { timeZone } = admin.church;
  const conditions = [Prisma.sql`"churchId" = ${admin.churchId}`];
  if (userId) conditions.push(Prisma.sql`"actorUserId" = ${userId}`);
  if (personId) conditions.push(Prisma.sql`"about" @> ARRAY[${personId}::text]`);
  if (entity) conditions.push(Prisma.sql`"entity" = ${entity}`);
  if (from) conditions.push(Prisma.sql`"at" >= ${startOfDay(timeZone, from)}`);
  if (to) conditions.push(Prisma.sql`"at" < ${startOfDay(timeZone, addDays(to, 1))}`);
  if (cursor) {
    const [at, id] = cursor.split('-');
    conditions.push(Prisma.sql`("at", "id") < (${new Date(Number(at))}, ${id}::bigint)`);
  }
  return conditions;
}

type StoredEntry = Omit<LogEntry, 'id' | 'at' | 'churchTime'> & {
  id: bigint;
  at: Date;
};

export async function readLog({ db }: Context, admin: Member, query: LogQuery): Promise<LogPage> {
  const { churchId } = admin;
  if (query.userId) found(await db.user.findFirst({ where: { id: query.userId, churchId } }));
  if (query.personId) found(await db.person.findFirst({ where: { id: query.personId, churchId } }));
  // An announcement is logged when it is queued, before anyone knows what will come of it.
  const rows = await db.$queryRaw<StoredEntry[]>`
    SELECT "id", "actorUserId", "actorName", "action", "entity", "entityId", "label", "before",
      "after", "erasedFields", "at",
      (SELECT "deliveryStatus"::text FROM "Announcement" WHERE "id" = "entityId") AS "deliveryStatus"
    FROM "ActionLog" WHERE ${Prisma.join(conditionsOf(admin, query), ' AND ')}
    ORDER BY "at" DESC, "id" DESC LIMIT ${PAGE_SIZE + 1}`;
  const page = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {
    entries: page.map((entry) => ({
      ...entry,
      id: String(entry.id),
      at: entry.at.toISOString(),
      churchTime: churchTimeOf(admin.church.timeZone, entry.at),
    })),
    next: last ? `${last.at.getTime()}-${last.id}` : null,
  };
}
