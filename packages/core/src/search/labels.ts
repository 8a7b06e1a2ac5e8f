import type { GroupType } from '../contracts/directory';
import { foldPieces } from './fold';
import type { NamedRow } from './types';

/**
 * The words that the app prints beside a name, in each of its languages, as a set of bits. They match
 * only beside a term that matches the name itself.
 */
export type Labels = number;

export const LABEL_BITS = 6;
export const FAMILY: Labels = 1;
/** `&`, `and` and `y` are one word, so a name with any of them is labelled with the others. */
const AND: Labels = 2;
const OF_TYPE: Record<GroupType, Labels> = { small_group: 4, ministry: 8, committee: 16, team: 32 };

const WORDS: [Labels, string][] = [
  [FAMILY, 'family familia'],
  [AND, 'and y'],
  [OF_TYPE.small_group, 'smallgroup group grupopequeno pequeno'],
  [OF_TYPE.ministry, 'ministry ministerio'],
  [OF_TYPE.committee, 'committee comite'],
  [OF_TYPE.team, 'team equipo'],
];

const LABELS_OF_TERM = new Map<string, Labels>();
for (const [label, words] of WORDS) {
  for (const word of words.split(' ')) {
    for (let length = 1; length <= word.length; length++) {
      const start = word.slice(0, length);
      LABELS_OF_TERM.set(start, labelsOfTerm(start) | label);
    }
  }
}

/** The labels that a term is the start of. */
export function labelsOfTerm(term: string): Labels {
  return LABELS_OF_TERM.get(term) ?? 0;
}

const MAY_HOLD_AND = /[&＆]|\W(?:and|y)\W/i;

export function labelsOfName(name: string): Labels {
  if (!MAY_HOLD_AND.test(name)) return 0;
  const words = foldPieces(name.replace(/[&＆]/g, ' and '));
  return words.includes('and') || words.includes('y') ? AND : 0;
}

export function labelOfGroup({ type }: NamedRow): Labels {
  return (type && OF_TYPE[type]) ?? 0;
}

/** The terms that match a name with these labels, given those that match the name itself. */
export function withLabelTerms(byName: string[], terms: string[], labels: Labels): string[] {
  if (byName.length === 0) return byName;
  return terms.filter((term) => byName.includes(term) || labelsOfTerm(term) & labels);
}
