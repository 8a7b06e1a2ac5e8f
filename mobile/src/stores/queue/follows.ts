import type { LocalCopy } from '@church-directory/core';
import type { QueueEntry } from './queueStorage';

/** Whom the user follows, counting the follows and unfollows that are still on their way. */
export function followedIds(
  follows: LocalCopy['follows'],
  queued: readonly QueueEntry[] | null,
): ReadonlySet<string> {
  const followed = new Set(follows.map(({ personId }) => personId));
  for (const { write, refusal } of queued ?? []) {
    if (write.kind !== 'follow' || refusal) continue;
    if (write.isFollowing) followed.add(write.personId);
    else followed.delete(write.personId);
  }
  return followed;
}
