import {
  fullName,
  wallClock,
  type CalendarDate,
  type LogAction,
  type LogEntity,
  type LoggedValues,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { found, Refusal } from '../../refusal';
import type { Member } from '../auth/caller';

/** An open transaction that holds its church's lock. */
export interface ChurchWrite {
  tx: Queries;
  churchId: string;
  now: Date;
  /** The church's own date. */
  today: CalendarDate;
}

export interface LogDraft {
  action: LogAction;
  entity: LogEntity;
  entityId: string;
  /** What the entity is called, for the reader of the log. */
  label?: string;
  before?: LoggedValues;
  after?: LoggedValues;
  /** Other people, users or families that the entry concerns, for their history and their erasure. */
  about?: string[];
}

/** `log` is empty only when nothing changed. */
export interface Logged<Result> {
  result: Result;
  log: LogDraft[];
}

/**
 * The one way to change a church's data. Writes to a church take turns, and each gets a later stamp
 * than the last, so a device that has synced up to a stamp can never have missed a slow commit.
 */
export function writeChurch<Result>(
  { db, clock }: Context,
  churchId: string,
  work: (write: ChurchWrite) => Promise<Result>,
): Promise<Result> {
  return db.$transaction(async (tx) => {
    const [church] = await tx.$queryRaw<{ timeZone: string }[]>`
      UPDATE "Church" SET "stamp" = greatest("stamp" + interval '1 millisecond', ${clock()})
      WHERE "id" = ${churchId} RETURNING "timeZone"`;
    const now = clock();
    return work({ tx, churchId, now, today: wallClock(found(church).timeZone, now).date });
  });
}

/** A write by a member. They are looked up again under the lock, in case an admin got there first. */
export function writeAsMember<Result>(
  context: Context,
  member: Member,
  work: (write: ChurchWrite) => Promise<Result>,
): Promise<Result> {
  return writeChurch(context, member.churchId, async (write) => {
    const user = await write.tx.user.findUnique({
      where: { id: member.id },
      select: { status: true },
    });
    if (user?.status !== 'active') throw new Refusal('signed_out');
    return work(write);
  });
}

/** A write by an admin, logged in the same transaction. */
export function writeAsAdmin<Result>(
  context: Context,
  admin: Member,
  work: (write: ChurchWrite) => Promise<Logged<Result>>,
): Promise<Result> {
  return writeChurch(context, admin.churchId, async (write) => {
    // Read first: the work may rename the admin, or link their account to someone else.
    const actor = await findActor(write.tx, admin.id);
    if (actor?.role !== 'admin' || actor.status !== 'active') throw new Refusal('admins_only');
    const { result, log } = await work(write);
    await insertEntries(write, admin.id, actor, log);
    return result;
  });
}

function findActor(tx: Queries, id: string) {
  const person = { select: { id: true, firstName: true, lastName: true } };
  return tx.user.findUnique({
    where: { id },
    select: { email: true, role: true, status: true, person },
  });
}

/** One statement however many entries there are: an import brings thousands. */
async function insertEntries(
  { tx, churchId, now }: ChurchWrite,
  actorUserId: string | null,
  actor: Awaited<ReturnType<typeof findActor>>,
  log: LogDraft[],
): Promise<void> {
  if (log.length === 0) return;
  const entries = log.map((entry) => ({
    ...entry,
    about: [entry.entityId, ...(entry.about ?? [])],
  }));
  const name = actor && (actor.person ? fullName(actor.person) : actor.email);
  // The join leaves unnamed an admin who has just erased themselves.
  await tx.$executeRaw`
    INSERT INTO "ActionLog" ("churchId", "at", "actorUserId", "actorName", "actorPersonId",
      "action", "entity", "entityId", "label", "before", "after", "about")
    SELECT ${churchId}, ${now}, ${actorUserId}, actor.*, entry.*
    FROM json_to_recordset(${JSON.stringify(entries)}::json) AS entry
      ("action" text, "entity" text, "entityId" text, "label" text, "before" jsonb, "after" jsonb, "about" text[])
    LEFT JOIN (
      SELECT ${name}::text AS "name", ${actor?.person?.id ?? null}::text AS "personId"
      FROM "User" WHERE "id" = ${actorUserId}
    ) actor ON true`;
}

/** Logs a write that is no admin's: a member's, or with `null` the server's own. */
export async function appendLog(
  write: ChurchWrite,
  actorUserId: string | null,
  log: LogDraft[],
): Promise<void> {
  const actor = actorUserId ? await findActor(write.tx, actorUserId) : null;
  await insertEntries(write, actorUserId, actor, log);
}

/** After a start or a restore, no device's copy is trusted: each gets a full reply. */
export async function resetEveryCopy(db: Queries, now: Date): Promise<void> {
  await db.$executeRaw`
    UPDATE "Church" SET
      "stamp" = greatest("stamp" + interval '1 millisecond', ${now}),
      "resetStamp" = greatest("stamp" + interval '1 millisecond', ${now})`;
}
