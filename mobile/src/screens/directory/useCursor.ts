import { useState, type RefObject } from 'react';
import type { Query } from '@/stores/copy/search';
import type { RowLayout } from './list/RowLayout';
import type { WindowedListHandle } from './list/WindowedList';
import { isPerson, type Row } from './rows';

interface Cursor {
  position: number | undefined;
  move: (step: 1 | -1) => void;
}

/** The row that the arrow keys point at. It follows its person through a sync, and ends with the query. */
export function useCursor(
  layout: RowLayout<Row>,
  query: Query,
  list: RefObject<WindowedListHandle | null>,
  openId: string | undefined,
): Cursor {
  const [pointed, setPointed] = useState<{ query: Query; key: string }>();
  const position =
    pointed?.query === query ? layout.find(({ key }) => key === pointed.key) : undefined;

  function move(step: 1 | -1) {
    const inSight = list.current?.inSight() ?? [];
    const from = position ?? inSight.find((at) => openId && layout.at(at)?.person?.id === openId);
    const next =
      from === undefined
        ? layout.find(isPerson, inSight[0])
        : layout.find(isPerson, from + step, step);
    if (next === undefined) return;
    setPointed({ query, key: layout.at(next)!.key });
    list.current?.reveal(next);
  }
  return { position, move };
}
