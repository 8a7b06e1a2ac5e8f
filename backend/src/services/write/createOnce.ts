import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite, type Logged } from './churchWrite';

interface Creation<Result> {
  /** What kind of record it is, and whatever else makes it another record under the same key. */
  scope: [kind: string, ...values: unknown[]];
  idempotencyKey: string | undefined;
  find: (write: ChurchWrite, id: string) => Promise<Result | null>;
  create: (write: ChurchWrite, id: string) => Promise<Logged<Result>>;
}

/** In the shape of every other id: one that began with a dash would be a formula in an export. */
function shapedAsUuid(hash: string): string {
  const hex = Buffer.from(hash, 'base64url').toString('hex', 0, 16);
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/**
 * The record's id follows from the key, so Retry after a lost reply finds the record that the first
 * try made, whatever has been typed since, and no key needs storing.
 */
export function createOnce<Result>(
  context: Context,
  admin: Member,
  { scope, idempotencyKey = randomUUID(), find, create }: Creation<Result>,
): Promise<Result> {
  const id = shapedAsUuid(
    context.secret.hash('creation', JSON.stringify([admin.id, idempotencyKey, scope])),
  );
  return writeAsAdmin(context, admin, async (write) => {
    const earlier = await find(write, id);
    return earlier ? { result: earlier, log: [] } : create(write, id);
  });
}
