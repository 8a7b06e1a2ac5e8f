import type { RelationKind } from './contracts/directory';

/** Couples and parents come first, then their children, then anyone else. `kinds` are a person's relatives at home. */
export function householdRank(kinds: readonly RelationKind[]): number {
  if (kinds.includes('spouse') || kinds.includes('child')) return 0;
  return kinds.includes('parent') ? 1 : 2;
}
