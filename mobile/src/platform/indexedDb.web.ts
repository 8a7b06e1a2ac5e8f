import { createStore, type UseStore } from 'idb-keyval';
import { untilPageIsLeft } from './pageLeaving.web';

function abort(transaction: IDBTransaction): void {
  try {
    transaction.abort();
  } catch {
    // It had just finished, which no property tells.
  }
}

/** A store for idb-keyval whose transactions end when the page is left. */
export function openStore(database: string, name: string): UseStore {
  const transact = createStore(database, name);
  return (mode, task) =>
    untilPageIsLeft((left) =>
      transact(mode, (store) => {
        if (left.aborted) abort(store.transaction);
        left.addEventListener('abort', () => abort(store.transaction));
        return task(store);
      }),
    );
}
