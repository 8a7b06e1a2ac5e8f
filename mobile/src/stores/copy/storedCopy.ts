import { hideableFields, type LocalCopy } from '@church-directory/core';
import { reportUnexpected } from '@/platform/reportError';
import {
  peekAtUserStorage,
  withUserStorage,
  type ReadableStorage,
  type UserStorage,
} from '@/stores/session/userStorage';
import { findById } from './lookups';

/** A phone may be updated while offline, so a later format must still read the one in tests/fixtures. */
const FORMAT = 1;
const MANIFEST = 'copy';
const CHUNK_PREFIX = 'copy/';
/** Keeps a chunk of the longest possible rows under the 2 MB that Android allows a key. */
const ROWS_PER_CHUNK = 500;

const lists = [
  'people',
  'families',
  'relations',
  'milestones',
  'groups',
  'groupMembers',
  'notices',
] as const;
type List = (typeof lists)[number];

export interface StoredCopy {
  copy: LocalCopy;
  /** By the device's clock, in milliseconds. */
  syncedAt: number;
}

interface Manifest {
  format: number;
  syncedAt: number;
  head: Omit<LocalCopy, List>;
  chunks: Record<List, string[]>;
}

/** Chunks already in storage, by their first row, so that a save writes only what changed. */
const written = new WeakMap<object, { key: string; rows: object[] }>();

function remember(key: string, rows: object[]): void {
  if (rows[0]) written.set(rows[0], { key, rows });
}

async function readManifest(own: ReadableStorage): Promise<Manifest | null> {
  const manifest = JSON.parse((await own.get(MANIFEST)) ?? 'null') as Manifest | null;
  return manifest?.format === FORMAT ? manifest : null;
}

async function read(own: ReadableStorage): Promise<StoredCopy | null> {
  const manifest = await readManifest(own);
  if (!manifest) return null;
  const keys = lists.flatMap((list) => manifest.chunks[list]);
  const texts = await own.getMany(keys);
  const rowsAt = (key: string) => {
    const rows = JSON.parse(texts[keys.indexOf(key)] ?? '') as object[];
    remember(key, rows);
    return rows;
  };
  const rows = lists.map((list) => [
    list,
    ([] as object[]).concat(...manifest.chunks[list].map(rowsAt)),
  ]);
  return {
    copy: { ...manifest.head, ...Object.fromEntries(rows) } as LocalCopy,
    syncedAt: manifest.syncedAt,
  };
}

/** `null` when there is no copy or it cannot be read; the next sync then fetches a whole one. */
export function loadCopy(): Promise<StoredCopy | null> {
  // A launch does not wait for other windows, unless one has just replaced the chunks it was reading.
  return peekAtUserStorage(read)
    .catch(() => withUserStorage(read))
    .catch((error: unknown) => {
      reportUnexpected(error);
      return null;
    });
}

async function removeUnlistedChunks(own: UserStorage, manifest: Manifest | null): Promise<void> {
  const listed = new Set(Object.values(manifest?.chunks ?? {}).flat());
  await own.remove(
    (await own.keys()).filter((key) => key.startsWith(CHUNK_PREFIX) && !listed.has(key)),
  );
}

/** New chunks go under new keys and the manifest goes last, so a crash leaves the old copy whole. */
async function write(own: UserStorage, { copy, syncedAt }: StoredCopy): Promise<void> {
  const present = new Set(await own.keys());
  const generation = Math.random().toString(36).slice(2);
  const chunks = {} as Manifest['chunks'];
  for (const list of lists) {
    chunks[list] = [];
    for (let start = 0; start < copy[list].length; start += ROWS_PER_CHUNK) {
      const rows: object[] = copy[list].slice(start, start + ROWS_PER_CHUNK);
      const earlier = rows[0] && written.get(rows[0]);
      const isKept =
        earlier &&
        present.has(earlier.key) &&
        earlier.rows.length === rows.length &&
        rows.every((row, at) => row === earlier.rows[at]);
      const key = isKept ? earlier.key : `${CHUNK_PREFIX}${generation}/${list}/${start}`;
      if (!isKept) {
        await own.set(key, JSON.stringify(rows));
        remember(key, rows);
      }
      chunks[list].push(key);
    }
  }
  const head = Object.fromEntries(
    Object.entries(copy).filter(([name]) => !(name in chunks)),
  ) as Manifest['head'];
  const manifest: Manifest = { format: FORMAT, syncedAt, head, chunks };
  await own.set(MANIFEST, JSON.stringify(manifest));
  await removeUnlistedChunks(own, manifest);
}

/** Whether `before` holds a person, or a person's field, that `now` withholds. */
function showsMore(before: LocalCopy, now: LocalCopy): boolean {
  if (before.viewer.role === 'admin' && now.viewer.role !== 'admin') return true;
  if (now.viewer.hiddenFields.some((field) => !before.viewer.hiddenFields.includes(field)))
    return true;
  return before.people.some((person) => {
    const shown = findById(now.people, person.id);
    return !shown || hideableFields.some((field) => person[field] && shown[field] === undefined);
  });
}

/** If the save fails the old copy stays, unless it holds what its viewer may no longer see. */
export function saveCopy(stored: StoredCopy): Promise<void> {
  return withUserStorage(async (own) => {
    try {
      await write(own, stored);
    } catch (error) {
      const old = await read(own).catch(reportUnexpected);
      if (!old || showsMore(old.copy, stored.copy)) await own.remove([MANIFEST]);
      await removeUnlistedChunks(own, await readManifest(own));
      throw error;
    }
  });
}
