import { hasYear, withoutYear, type Viewer } from '@church-directory/core';
import type { QueuedWrite } from '@/api/queuedWrites';

/** The part of `write` that the device may store, or `write` itself if it may store all of it. */
export function storablePart(write: QueuedWrite, viewer: Viewer | undefined): QueuedWrite {
  if (write.kind !== 'changeRequest' || !viewer) return write;
  const changes = { ...write.changes };
  for (const field of viewer.hiddenFields) delete changes[field];
  if (viewer.role !== 'admin' && changes.birthday && hasYear(changes.birthday))
    changes.birthday = withoutYear(changes.birthday);
  return JSON.stringify(changes) === JSON.stringify(write.changes) ? write : { ...write, changes };
}
