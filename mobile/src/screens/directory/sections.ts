import { letterSections, type Person, type SearchResult } from '@church-directory/core';
import type { TFunction } from 'i18next';

export type Matches = Pick<SearchResult<Person, never, never>, 'byName' | 'byFamily' | 'byGroup'>;

/** The people from `start` up to `end`, under one heading. */
export interface Section {
  kind: keyof Matches | 'letter' | 'recent' | 'close';
  title?: string;
  people: readonly Person[];
  start: number;
  end: number;
}

function whole(kind: Section['kind'], people: readonly Person[], title?: string): Section[] {
  return people.length > 0 ? [{ kind, title, people, start: 0, end: people.length }] : [];
}

const byLetter = new WeakMap<readonly Person[], Section[]>();

function lettersOf(people: readonly Person[]): Section[] {
  const sections =
    byLetter.get(people) ??
    letterSections(people).map(({ letter, start }, at, all): Section => {
      const end = all[at + 1]?.start ?? people.length;
      return { kind: 'letter', title: letter, people, start, end };
    });
  byLetter.set(people, sections);
  return sections;
}

export function browsingSections(everyone: Person[], recents: Person[], t: TFunction): Section[] {
  return [...whole('recent', recents, t('directory.recents')), ...lettersOf(everyone)];
}

export function matchSections(matches: Matches, close: Person[], t: TFunction): Section[] {
  return [
    ...whole('byName', matches.byName),
    ...whole('byFamily', matches.byFamily, t('directory.byFamily')),
    ...whole('byGroup', matches.byGroup, t('directory.byGroup')),
    ...whole('close', close, t('directory.closeMatches')),
  ];
}

export function countOf({ byName, byFamily, byGroup }: Matches): number {
  return byName.length + byFamily.length + byGroup.length;
}
