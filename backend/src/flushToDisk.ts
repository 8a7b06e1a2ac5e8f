import { open, rename } from 'node:fs/promises';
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
