import { randomBytes } from 'node:crypto';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

export async function flushToDisk(path: string, kind: 'file' | 'folder'): Promise<void> {
  // Windows neither can nor needs to flush a folder, and flushes only files opened for writing.
  if (kind === 'folder' && process.platform === 'win32') return;
  const handle = await open(path, kind === 'file' ? 'r+' : 'r');
  await handle.sync().finally(() => handle.close());
}

/** Gives finished work its name, in a way that outlasts a power cut. */
export async function moveIntoPlace(unfinished: string, place: string): Promise<void> {
  await rename(unfinished, place);
  await flushToDisk(dirname(place), 'folder');
}

export const UNFINISHED_SUFFIX = '.unfinished';

/** The file appears whole or not at all, for its owner's eyes only. */
export async function writeWholeFile(
  file: string,
  parts: Iterable<string> | AsyncIterable<Buffer>,
): Promise<void> {
  const unfinished = `${file}.${randomBytes(4).toString('hex')}${UNFINISHED_SUFFIX}`;
  try {
    await writeFile(unfinished, parts, { flag: 'wx', mode: 0o600 });
    await flushToDisk(unfinished, 'file');
    await moveIntoPlace(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
