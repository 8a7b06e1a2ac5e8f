import { statfs } from 'node:fs/promises';

/** The embedded database writes its log in files of this size, and stops when it cannot begin one. */
export const LOG_FILE_BYTES = 16 * 2 ** 20;

export async function freeBytesIn(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}
