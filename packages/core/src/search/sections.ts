import type { Named } from '../names';
import { foldName } from './fold';

export interface LetterSection {
  letter: string;
  /** The position of its first person in the list. */
  start: number;
}

/** A to Z for Latin names, their own first letter for other scripts, and `#` for what sorts before A. */
export function letterHeading({ lastName }: Named): string {
  const [first = ''] = foldName(lastName);
  return first < 'a' ? '#' : first.toUpperCase();
}

/** The sections of a list in the index's order. It reads only a few people of each. */
export function letterSections(people: readonly Named[]): LetterSection[] {
  const sections: LetterSection[] = [];
  for (let start = 0; start < people.length;) {
    const letter = letterHeading(people[start]!);
    sections.push({ letter, start });
    for (let end = people.length; start < end;) {
      const middle = (start + end) >> 1;
      if (letterHeading(people[middle]!) === letter) start = middle + 1;
      else end = middle;
    }
  }
  return sections;
}
