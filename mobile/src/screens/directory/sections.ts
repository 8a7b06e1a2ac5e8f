import {
  letterSections,
  type DirectoryIndex,
  type Person,
  type SearchResult,
} from '@church-directory/core';
import type { TFunction } from 'i18next';
import { familyLabel, labelText, type LabelWording } from '../families/familyLabel';

export type Matches = Pick<SearchResult<Person, never, never>, 'byName' | 'byFamily' | 'byGroup'>;

/** The people from `start` up to `end`, under one heading. */
export interface Section {
  kind: keyof Matches | 'letter' | 'recent' | 'close';
  title?: string;
  /** Tells apart two sections of one title. */
  id?: string;
  people: readonly Person[];
  start: number;
  end: number;
}

function whole(
  kind: Section['kind'],
  people: readonly Person[],
  title?: string,
  id?: string,
): Section[] {
  return people.length > 0 ? [{ kind, title, id, people, start: 0, end: people.length }] : [];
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

export function matchSections(
  index: DirectoryIndex,
  text: string,
  matches: Matches,
  wording: LabelWording,
): Section[] {
  return [
    ...whole('byName', matches.byName),
    ...index
      .underFamilies(matches.byFamily)
      .flatMap(({ under, people }) =>
        whole('byFamily', people, labelText(familyLabel(under, wording)), under.id),
      ),
    ...index
      .underGroups(matches.byGroup, text)
      .flatMap(({ under, people }) => whole('byGroup', people, under.name, under.id)),
  ];
}

export function withCloseMatches(sections: Section[], close: Person[], t: TFunction): Section[] {
  if (close.length === 0) return sections;
  const title = t(sections.length > 0 ? 'directory.closeMatches' : 'directory.didYouMean');
  return sections.concat(whole('close', close, title));
}

export function countOf({ byName, byFamily, byGroup }: Matches): number {
  return byName.length + byFamily.length + byGroup.length;
}
