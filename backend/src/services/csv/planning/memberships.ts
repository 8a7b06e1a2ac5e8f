import { groupBy, type GroupMember } from '@church-directory/core';
import type { Directory, StoredGroup } from '../directory';
import type { GroupEntry } from '../groupCell';
import { nameKey } from '../nameKey';

/** A group of the directory, or one that the import would add, under a passing id. */
export type PlannedGroup = StoredGroup & { isNew?: true };

export interface PlannedMembership {
  group: PlannedGroup;
  isLeader: boolean;
}

/** Finds groups by name, and remembers those that would have to be added. */
export class GroupFinder {
  private readonly stored: Map<string, StoredGroup[]>;
  private readonly added = new Map<string, PlannedGroup>();

  constructor({ groups }: Directory) {
    this.stored = groupBy(groups.values(), ({ name }) => nameKey(name));
  }

  /** What `entries` add to a person's `current` groups. An import takes no one out of a group. */
  additions(entries: GroupEntry[] = [], current: GroupMember[] = []): PlannedMembership[] {
    const additions = new Map<string, PlannedMembership>();
    for (const entry of entries) {
      const group = this.find(entry, current);
      const held = additions.get(group.id) ?? current.find(({ groupId }) => groupId === group.id);
      const isLeader = entry.isLeader ?? false;
      if (!held || (isLeader && !held.isLeader)) additions.set(group.id, { group, isLeader });
    }
    return [...additions.values()];
  }

  private find({ name, type, ordinal }: GroupEntry, current: GroupMember[]): PlannedGroup {
    const key = nameKey(name);
    const namesakes = this.stored.get(key) ?? [];
    const ofType = namesakes.filter((group) => !type || group.type === type);
    const stored = ordinal
      ? namesakes[ordinal - 1]
      : (ofType.find(({ id }) => !type && current.some(({ groupId }) => groupId === id)) ??
        ofType[0] ??
        namesakes[0]);
    if (stored) return stored;

    // These ids sort in the order of the ordinals, which the lasting ids then keep.
    const id = `new ${key} ${String(ordinal ?? 1).padStart(4, '0')}`;
    const group = this.added.get(id) ?? { id, name, type: type ?? 'ministry', isNew: true };
    this.added.set(id, group);
    return group;
  }
}
