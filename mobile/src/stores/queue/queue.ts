import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { create } from 'zustand';
import { ApiError } from '@/api/ApiError';
import { sendWrite, type QueuedWrite } from '@/api/queuedWrites';
import { uniqueKey } from '@/api/uniqueKey';
import { reportUnexpected } from '@/platform/reportError';
import { storage } from '@/platform/storage';
import { useConnection } from '@/stores/connection';
import { storablePart } from './queuePrivacy';
import { readEntries, replaceEntry, saveEntry, subjectOf, type QueueEntry } from './queueStorage';
import { useSession } from '@/stores/session/session';
import { whenSignedOut } from '@/stores/session/signOutTasks';
import { useSync } from '@/stores/copy/sync';
import { withUserStorage, type UserStorage } from '@/stores/session/userStorage';

interface QueueState {
  /** What this tab last read from storage, oldest first. `null` until it has. */
  entries: QueueEntry[] | null;
  /** The keys of writes whose form still waits for the answer, and will show it itself. */
  inFlight: string[];
  /** Why the queue waits, if the server has answered and said so. */
  delay: string | null;
}

const EMPTY: QueueState = { entries: null, inFlight: [], delay: null };

export const useQueue = create<QueueState>(() => EMPTY);

/** The last write that was sent without being stored, so that Retry repeats its key. */
let unstored: { text: string; idempotencyKey: string } | null = null;
const runs = new Mutex();

/** For a form that closes: the same values, typed again later, are a new write and not a retry. */
export function forgetUnstored(): void {
  unstored = null;
}

whenSignedOut(() => {
  useQueue.setState(EMPTY);
  forgetUnstored();
});

const currentUser = () => useSession.getState().account?.userId;
const currentViewer = () => useSync.getState().copy?.viewer;

function assertStill(userId: string | undefined): void {
  if (!userId || currentUser() !== userId) throw ApiError.signedOut();
}

/** Runs `change` on the stored queue of this user alone, and shows the result. */
async function update(
  userId: string | undefined,
  change?: (own: UserStorage) => Promise<void>,
): Promise<QueueEntry[]> {
  assertStill(userId);
  const entries = await withUserStorage(async (own) => {
    await change?.(own);
    return readEntries(own);
  });
  assertStill(userId);
  useQueue.setState({ entries });
  return entries;
}

function send(userId: string | undefined, write: QueuedWrite, key: string): Promise<unknown> {
  assertStill(userId);
  return sendWrite(write, key);
}

/** What is left of an entry once it has been sent. It throws if the queue must wait. */
async function attempt(userId: string | undefined, entry: QueueEntry): Promise<QueueEntry | null> {
  try {
    await send(userId, entry.write, entry.idempotencyKey);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === 401) throw error;
    const { status, code, message, fields } = error;
    // A 500 may be this one write's own, and come at every try.
    if (error.isTemporary && status !== 500) {
      useQueue.setState({ delay: status === 0 ? null : message });
      throw error;
    }
    // The request that could not be withdrawn shows as sent.
    if (entry.write.kind === 'withdrawal') return null;
    return { ...entry, refusal: { status, code, message, fields } };
  }
}

async function sendInOrder(userId: string | undefined): Promise<void> {
  for (;;) {
    const entry = (await update(userId)).find(({ refusal }) => !refusal);
    if (!entry) return useQueue.setState({ delay: null });
    const left = await attempt(userId, entry);
    await update(userId, (own) => replaceEntry(own, entry, left));
  }
}

/** A field may have become hidden since it was queued, and an applicant may have become a member. */
async function dropWhatMayNotStay(own: UserStorage): Promise<void> {
  const viewer = currentViewer();
  for (const entry of await readEntries(own)) {
    const write = storablePart(entry.write, viewer);
    if (write !== entry.write) {
      const refusal = { status: 0, code: 'hidden', message: t('queue.becameHidden') };
      await saveEntry(own, { refusal, ...entry, write });
    } else if (viewer && write.kind === 'application') {
      await replaceEntry(own, entry, null);
    }
  }
}

/** Sends what waits, one tab at a time. It never rejects: what cannot go now goes at the next call. */
export function sendQueue(): Promise<void> {
  const userId = currentUser();
  const run = async () => {
    await storage.lock('queue', () => sendInOrder(userId)).catch(reportUnexpected);
    await update(userId, dropWhatMayNotStay);
  };
  // Read at once, since another tab may hold the lock for a while.
  update(userId).catch(reportUnexpected);
  return runs.runExclusive(run).catch(reportUnexpected);
}

async function append(own: UserStorage, write: QueuedWrite, idempotencyKey: string): Promise<void> {
  const entries = await readEntries(own);
  const earlier = entries.find((entry) => subjectOf(entry.write) === subjectOf(write));
  if (earlier && !earlier.refusal && write.kind !== 'follow' && write.kind !== 'withdrawal')
    throw new ApiError(409, { code: 'request_pending', message: t('queue.alreadyWaiting') });
  const position = (entries[entries.length - 1]?.position ?? 0) + 1;
  await saveEntry(own, { idempotencyKey, position, write });
}

async function sendUnstored(userId: string | undefined, write: QueuedWrite): Promise<'sent'> {
  const text = JSON.stringify(write);
  if (unstored?.text !== text) unstored = { text, idempotencyKey: uniqueKey() };
  const { idempotencyKey } = unstored;
  await sendQueue();
  await send(userId, write, idempotencyKey);
  forgetUnstored();
  // It has been sent, whatever state the storage is in.
  await update(userId, async (own) => {
    for (const entry of await readEntries(own))
      if (entry.refusal && subjectOf(entry.write) === subjectOf(write))
        await replaceEntry(own, entry, null);
  }).catch(reportUnexpected);
  return 'sent';
}

async function storeAndSend(write: QueuedWrite, key: string): Promise<'sent' | 'queued'> {
  const userId = currentUser();
  if (storablePart(write, currentViewer()) !== write) {
    return sendUnstored(userId, write).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.status !== 0) throw error;
      throw new ApiError(0, { code: error.code, message: t('queue.needsConnection') });
    });
  }
  try {
    await update(userId, (own) => append(own, write, key));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // The device's storage is full.
    return sendUnstored(userId, write);
  }

  const sending = sendQueue();
  if (!useConnection.getState().isOnline) return 'queued';
  await sending;
  const left = (await update(userId)).find(({ idempotencyKey }) => idempotencyKey === key);
  if (!left) return 'sent';
  if (!left.refusal) return 'queued';
  await discardWrite(left);
  throw new ApiError(left.refusal.status, left.refusal);
}

/**
 * Stores a write and sends it if it can. A refusal that comes at once is thrown, and nothing is
 * kept; a later one stays in the queue, to be shown. What may not be stored needs a connection.
 */
export function submitWrite(write: QueuedWrite): Promise<'sent' | 'queued'> {
  const key = uniqueKey();
  useQueue.setState(({ inFlight }) => ({ inFlight: [...inFlight, key] }));
  return storeAndSend(write, key).finally(() =>
    useQueue.setState(({ inFlight }) => ({ inFlight: inFlight.filter((held) => held !== key) })),
  );
}

export async function discardWrite(entry: QueueEntry): Promise<void> {
  await update(currentUser(), (own) => replaceEntry(own, entry, null));
}

/** For the user's Discard. Unless the server turned a request down, only its reply may have been lost. */
export async function takeBackWrite(entry: QueueEntry): Promise<void> {
  const { write, refusal, idempotencyKey: requestKey } = entry;
  const wasTurnedDown = refusal && refusal.status >= 400 && refusal.status < 500;
  if (write.kind === 'changeRequest' && !wasTurnedDown)
    await update(currentUser(), (own) =>
      append(own, { kind: 'withdrawal', requestKey }, uniqueKey()),
    );
  await discardWrite(entry);
  void sendQueue();
}
