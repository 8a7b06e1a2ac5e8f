import type { ErrorReply } from '@church-directory/core';
import type { QueuedWrite } from '@/api/queuedWrites';
import { parseStored } from '@/stores/readJson';
import type { UserStorage } from '@/stores/session/userStorage';

/**
 * Unlike the copy, a queue cannot be fetched again. A release that changes its form must still read
 * the earlier ones, which tests/fixtures holds.
 */
const FORMAT = 1;
const PREFIX = 'queue/';

export interface QueueEntry<Write extends QueuedWrite = QueuedWrite> {
  idempotencyKey: string;
  position: number;
  write: Write;
  /** Set once the server has refused it. It is then kept only to be shown. */
  refusal?: ErrorReply & { status: number };
}

/**
 * Writes about one thing share a storage key, so the later replaces the earlier. A key each also
 * keeps a request's photos from being rewritten with every follow.
 */
export function subjectOf(write: QueuedWrite): string {
  if (write.kind === 'follow') return `follow/${write.personId}`;
  return write.kind === 'withdrawal' ? `withdrawal/${write.requestKey}` : write.kind;
}

function parse(text: string | undefined): QueueEntry[] {
  const stored = parseStored<QueueEntry & { format: number }>(text);
  if (!stored) return [];
  const { format, ...entry } = stored;
  return format === FORMAT ? [entry] : [];
}

/** Oldest first. */
export async function readEntries(own: UserStorage): Promise<QueueEntry[]> {
  const keys = (await own.keys()).filter((key) => key.startsWith(PREFIX));
  return (await own.getMany(keys)).flatMap(parse).sort((a, b) => a.position - b.position);
}

export function saveEntry(own: UserStorage, entry: QueueEntry): Promise<void> {
  return own.set(PREFIX + subjectOf(entry.write), JSON.stringify({ format: FORMAT, ...entry }));
}

/** Replaces or removes `entry`, unless a later write or another tab already has. */
export async function replaceEntry(
  own: UserStorage,
  entry: QueueEntry,
  replacement: QueueEntry | null,
): Promise<void> {
  const key = PREFIX + subjectOf(entry.write);
  const [stored] = parse(await own.get(key));
  if (stored?.idempotencyKey !== entry.idempotencyKey) return;
  await (replacement ? saveEntry(own, replacement) : own.remove([key]));
}
