import type { DirectoryIndex, Person } from '@church-directory/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '@/hooks/useCopy';
import { useIsTimeForClose } from '@/hooks/useIsTimeForClose';
import { AFTER_PAINT_MS, useSearchIndex } from '@/hooks/useSearchIndex';
import { findById } from '@/stores/copy/lookups';
import { restoreRecents, useRecentIds } from '@/stores/copy/recents';
import { findActivePerson } from '@/stores/copy/rosters';
import { useSearch, type Query } from '@/stores/copy/search';
import type { LabelWording } from '../families/familyLabel';
import {
  browsingSections,
  countOf,
  matchSections,
  withCloseMatches,
  type Section,
} from './sections';

const NO_ONE: Person[] = [];

/** The search, without a chip whose group or family a sync has taken away. */
function useLiveQuery(): Query {
  const { text, ...chips } = useSearch();
  const groupId = useCopy(({ groups }) => findById(groups, chips.groupId)?.id ?? null);
  const familyId = useCopy(({ families }) => findById(families, chips.familyId)?.id ?? null);
  return useMemo(() => ({ text: text.trim(), groupId, familyId }), [text, groupId, familyId]);
}

function useCloseMatches(index: DirectoryIndex, query: Query, hasMatches: boolean): Person[] {
  const isTime = useIsTimeForClose(query.text, hasMatches);
  return useMemo(() => {
    const people = isTime ? index.closeMatches(query.text, query) : NO_ONE;
    return people.length > 0 ? people : NO_ONE;
  }, [index, query, isTime]);
}

/** Builds the index before the typing rather than during it, in steps that a keystroke can come between. */
function useWarmUp(index: DirectoryIndex): void {
  useEffect(() => {
    const closeSteps = index.warmUpClose();
    function nextStep() {
      if (!closeSteps.next().done) timer = setTimeout(nextStep);
    }
    let timer = setTimeout(() => {
      index.warmUp();
      timer = setTimeout(nextStep, AFTER_PAINT_MS);
    }, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [index]);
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
  close: Person[];
  sections: Section[];
}

export function useResults(familyWording: LabelWording): Results {
  const { t } = useTranslation();
  const index = useSearchIndex();
  const query = useLiveQuery();
  const found = useMemo(() => index.search(query.text, query), [index, query]);
  const close = useCloseMatches(index, query, countOf(found) > 0);
  const recents = useRecents(!query.text && !query.groupId && !query.familyId);
  const matched = useMemo(
    () =>
      query.text
        ? matchSections(index, query.text, found, familyWording)
        : browsingSections(found.byName, recents, t),
    [index, query, found, recents, familyWording, t],
  );
  const sections = useMemo(() => withCloseMatches(matched, close, t), [matched, close, t]);
  useWarmUp(index);
  return { index, query, found, close, sections };
}
