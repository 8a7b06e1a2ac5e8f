import { groupBy, type GroupMember } from '@church-directory/core';
import type { Directory, StoredGroup } from '../directory';
import type { GroupEntry } from '../groupCell';
import { memoized } from '../memoized';
import { nameKey } from '../nameKey';

/** A group of the directory, or one that the import would add, under a passing id. */
export type PlannedGroup = StoredGroup & { isNew?: true };

export interface PlannedMembership {
  group: PlannedGroup;
  isLeader: boolean;
}

/** Finds groups by name, and remembers those that would have to be added. */
export class GroupFinder {
  private readonly keyOf = memoized(nameKey);
  private readonly keys: Map<string, string>;
  private readonly byName: Map<string, StoredGroup[]>;
  private readonly byNameAndType: Map<string, StoredGroup[]>;
  private readonly added = new Map<string, PlannedGroup>();

  constructor(private readonly groups: Directory['groups']) {
    this.keys = new Map([...groups.values()].map(({ id, name }) => [id, nameKey(name)]));
    this.byName = groupBy(groups.values(), ({ id }) => this.keys.get(id));
    this.byNameAndType = groupBy(groups.values(), ({ id, type }) => `${type} ${this.keys.get(id)}`);
  }

  /** The groups that `entries` name, each once. Of namesakes, one that the person is in comes first. */
  named(entries: GroupEntry[] = [], current: GroupMember[] = []): PlannedMembership[] {
    if (entries.length === 0) return [];
    const own = groupBy(current, ({ groupId }) => this.keys.get(groupId));
    const named = new Map<string, PlannedMembership>();
    for (const entry of entries) {
      const group = this.find(entry, own);
      named.set(group.id, {
        group,
        isLeader: entry.isLeader ?? named.get(group.id)?.isLeader ?? false,
      });
    }
    return [...named.values()];
  }

  private find({ name, type, ordinal }: GroupEntry, own: Map<string, GroupMember[]>): PlannedGroup {
    const key = this.keyOf(name);
    const namesakes = this.byName.get(key) ?? [];
    const likeliest = type
      ? this.byNameAndType.get(`${type} ${key}`)?.[0]
      : this.groups.get(own.get(key)?.[0]?.groupId ?? '');
    const stored = ordinal ? namesakes[ordinal - 1] : (likeliest ?? namesakes[0]);
    if (stored) return stored;

    // These ids sort in the order of the ordinals, which the lasting ids then keep.
    const id = `new ${key} ${String(ordinal ?? 1).padStart(4, '0')}`;
    const group = this.added.get(id) ?? { id, name, type: type ?? 'ministry', isNew: true };
    this.added.set(id, group);
    return group;
  }
}
