import { NOTICES_KEPT, type SyncReply } from './contracts/sync';

/** Everything a device knows of its church. */
export type LocalCopy = Omit<SyncReply, 'full'>;

/** Whether two rows, or two lists of them, hold the same plain data. */
function isSame(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Changed rows keep their place and new ones go last, so the rest of a stored copy stays as it is. */
function upsert<Row extends { id: string }>(rows: Row[], changed: Row[]): Row[] {
  if (changed.length === 0) return rows;
  const unplaced = new Map(changed.map((row) => [row.id, row]));
  const merged = rows.map((row) => {
    const replacement = unplaced.get(row.id);
    if (!replacement) return row;
    unplaced.delete(row.id);
    return replacement;
  });
  return merged.concat([...unplaced.values()]);
}

function replaceOwned<Row extends { personId: string }>(
  rows: Row[],
  owners: Set<string>,
  current: Row[],
): Row[] {
  if (owners.size === 0) return rows;
  const before = rows.filter((row) => owners.has(row.personId));
  if (isSame(before, current)) return rows;
  return rows.filter((row) => !owners.has(row.personId)).concat(current);
}

/** A list that the reply leaves alone keeps its identity, so what is derived from it can be kept. */
export function applySync(copy: LocalCopy | null, reply: SyncReply): LocalCopy {
  const { full, ...received } = reply;
  if (full || !copy) return received;

  const changedPeople = new Set(reply.people.map((person) => person.id));
  const newNotices = new Set(reply.notices.map((notice) => notice.id));
  return {
    stamp: reply.stamp,
    viewer: isSame(copy.viewer, reply.viewer) ? copy.viewer : reply.viewer,
    follows: isSame(copy.follows, reply.follows) ? copy.follows : reply.follows,
    hasWaitingRequest: reply.hasWaitingRequest ?? copy.hasWaitingRequest,
    people: upsert(copy.people, reply.people),
    families: upsert(copy.families, reply.families),
    groups: upsert(copy.groups, reply.groups),
    relations: replaceOwned(copy.relations, changedPeople, reply.relations),
    milestones: replaceOwned(copy.milestones, changedPeople, reply.milestones),
    groupMembers: replaceOwned(copy.groupMembers, changedPeople, reply.groupMembers),
    notices:
      newNotices.size === 0
        ? copy.notices
        : [...reply.notices, ...copy.notices.filter(({ id }) => !newNotices.has(id))].slice(
            0,
            NOTICES_KEPT,
          ),
  };
}
