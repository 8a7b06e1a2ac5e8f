import type { Context } from '../../context';

export const ATTEMPT_WINDOW_MS = 3_600_000;

export interface Attempt {
  /** For an attempt that should not count after all. */
  refund(): Promise<void>;
}

/** Counts one attempt, or answers `null` when the last hour already holds `perHour` of them. */
export async function spendAttempt(
  { db, clock, secret }: Context,
  limit: { kind: string; subject: string; perHour: number },
): Promise<Attempt | null> {
  const keyHash = secret.hash(`attempt ${limit.kind}`, limit.subject);
  const at = clock();
  const spent = await db.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext(${keyHash}))`;
    const recent = await tx.attempt.count({
      where: { keyHash, at: { gt: new Date(at.getTime() - ATTEMPT_WINDOW_MS) } },
    });
    return recent < limit.perHour ? tx.attempt.create({ data: { keyHash, at } }) : null;
  });
  return (
    spent && { refund: async () => void (await db.attempt.deleteMany({ where: { id: spent.id } })) }
  );
}
