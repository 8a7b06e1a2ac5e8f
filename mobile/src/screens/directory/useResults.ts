import type { DirectoryIndex, Person } from '@church-directory/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '@/hooks/useCopy';
import { AFTER_PAINT_MS, useSearchIndex } from '@/hooks/useSearchIndex';
import { findById } from '@/stores/copy/lookups';
import { restoreRecents, useRecentIds } from '@/stores/copy/recents';
import { findActivePerson } from '@/stores/copy/rosters';
import { useSearch, type Query } from '@/stores/copy/search';
import { browsingSections, matchSections, type Section } from './sections';

const NO_ONE: Person[] = [];

/** The search, without a chip whose group or family a sync has taken away. */
function useLiveQuery(): Query {
  const { text, ...chips } = useSearch();
  const groupId = useCopy(({ groups }) => findById(groups, chips.groupId)?.id ?? null);
  const familyId = useCopy(({ families }) => findById(families, chips.familyId)?.id ?? null);
  return useMemo(() => ({ text: text.trim(), groupId, familyId }), [text, groupId, familyId]);
}

/** A sync leaves the earlier answer up until the new one is there, so that the list does not jump. */
function useCloseMatches(index: DirectoryIndex, query: Query): Person[] {
  const [answer, setAnswer] = useState<{ query: Query; people: Person[] }>();
  const shown = answer?.query === query ? answer.people : NO_ONE;
  useEffect(() => {
    if (!query.text) return;
    const timer = setTimeout(() => {
      const people = index.closeMatches(query.text, query);
      setAnswer(people.length > 0 ? { query, people } : undefined);
    }, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [index, query]);
  return shown;
}

/** They change only while out of sight, so that opening someone never shifts the list under the pointer. */
function useRecents(isWanted: boolean): Person[] {
  const isInSight = useIsFocused() && isWanted;
  const people = useCopy((copy) => copy.people);
  const latest = useRecentIds((recents) => recents.ids);
  const [ids, setIds] = useState(latest);
  if (ids !== latest && (ids === null || !isInSight)) setIds(latest);
  useEffect(restoreRecents, []);
  const recents = useMemo(
    () => (ids?.length ? ids.flatMap((id) => findActivePerson(people, id) ?? []) : NO_ONE),
    [ids, people],
  );
  return isWanted ? recents : NO_ONE;
}

export interface Results {
  index: DirectoryIndex;
  query: Query;
  found: ReturnType<DirectoryIndex['search']>;
  sections: Section[];
}

export function useResults(): Results {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const query = useLiveQuery();
  const found = useMemo(() => index.search(query.text, query), [index, query]);
  const close = useCloseMatches(index, query);
  const recents = useRecents(!query.text && !query.groupId && !query.familyId);
  const sections = useMemo(
    () =>
      query.text ? matchSections(found, close, t) : browsingSections(found.byName, recents, t),
    [query, found, close, recents, t],
  );

  useEffect(() => {
    const timers = [
      setTimeout(() => index.warmUp(), AFTER_PAINT_MS),
      // The first call builds an index, which takes more than a frame: better before the typing than during it.
      setTimeout(() => index.closeMatches('a'), 3 * AFTER_PAINT_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [index]);

  return { index, query, found, sections };
}
