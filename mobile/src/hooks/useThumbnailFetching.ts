import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { ApiError } from '@/api/ApiError';
import { reportUnexpected } from '@/platform/reportError';
import { keepThumbnail, missingThumbnails } from '@/stores/copy/photos';
import { useSearch } from '@/stores/copy/search';
import { useSync } from '@/stores/copy/sync';

/** A browser has six connections to a server. The others stay free for what is on screen. */
const AT_ONCE = 3;
/** How long the search must have been left alone. */
const QUIET_MS = 1000;

const turns = new Mutex();

/** A photo that was replaced since the sync does not stop the others. */
function unlessGone(error: unknown): void {
  if (!(error instanceof ApiError) || error.isTemporary || error.status === 401) throw error;
}

/** Fetches every thumbnail after a sync, so that all faces show offline. It waits while someone searches. */
export function useThumbnailFetching(): void {
  useEffect(() => {
    let isMounted = true;
    let quietAt = 0;
    const holdBack = () => (quietAt = Date.now() + QUIET_MS);

    async function fetchMissing(): Promise<void> {
      const { copy } = useSync.getState();
      const missing = copy ? await missingThumbnails(copy) : [];
      while (isMounted && missing.length > 0 && useSync.getState().copy === copy) {
        const wait = Math.min(quietAt - Date.now(), QUIET_MS);
        if (wait > 0) await new Promise((resolve) => setTimeout(resolve, wait));
        else
          await Promise.all(
            missing.splice(0, AT_ONCE).map((id) => keepThumbnail(id).catch(unlessGone)),
          );
      }
    }

    const stops = [
      useSearch.subscribe(holdBack),
      useSync.subscribe((now, before) => {
        if (now.copy === before.copy) return;
        holdBack();
        turns.runExclusive(fetchMissing).catch(reportUnexpected);
      }),
      () => (isMounted = false),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
