import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { HOUR_MS, timeAfter } from '../../durations';

/** A count of how often something happened within the last `windowMs`. */
export interface Tally {
  kind: string;
  subject?: string;
  windowMs: number;
}

/** A context whose queries may be those of an open transaction. */
export type Counting = Pick<Context, 'clock' | 'secret' | 'config'> & { db: Queries };

export interface Attempt {
  /** For an attempt that should not count after all. */
  refund(): Promise<void>;
}

function keyOf({ secret }: Counting, { kind, subject = '' }: Tally): string {
  return secret.hash(`attempt ${kind}`, subject);
}

/** Work under the same name takes turns, across servers too, so no two can pass a limit together. */
export function inTurn<Result>(
  context: Context,
  name: string,
  work: (turn: Counting) => Promise<Result>,
): Promise<Result> {
  return context.db.$transaction(async (db) => {
    await db.$executeRaw`SELECT pg_advisory_xact_lock(hashtext(${name}))`;
    return work({ ...context, db });
  });
}

export function countAttempts(context: Counting, tally: Tally): Promise<number> {
  return context.db.attempt.count({
    where: { keyHash: keyOf(context, tally), expiresAt: { gt: context.clock() } },
  });
}

/** Adds one to each tally, and answers what `forgetAttempts` needs to take that back. */
export async function recordAttempts(context: Counting, tallies: Tally[]): Promise<string[]> {
  const recorded = await context.db.attempt.createManyAndReturn({
    data: tallies.map((tally) => ({
      keyHash: keyOf(context, tally),
      expiresAt: timeAfter(context.clock(), tally.windowMs),
    })),
  });
  return recorded.map(({ id }) => id);
}

export async function forgetAttempts({ db }: Counting, ids: string[]): Promise<void> {
  await db.attempt.deleteMany({ where: { id: { in: ids } } });
}

/** Counts one attempt, or answers `null` when the last hour already holds `perHour` of them. */
export function spendAttempt(
  context: Context,
  { perHour, ...limited }: { kind: string; subject: string; perHour: number },
): Promise<Attempt | null> {
  const tally = { ...limited, windowMs: HOUR_MS };
  return inTurn(context, keyOf(context, tally), async (turn) => {
    if ((await countAttempts(turn, tally)) >= perHour) return null;
    const ids = await recordAttempts(turn, [tally]);
    return { refund: () => forgetAttempts(context, ids) };
  });
}
