import { reportUnexpected } from '@/platform/reportError';
import { storage } from '@/platform/storage';

/** `null` for a stored value that is missing or damaged. */
export function parseStored<Value>(text: string | undefined): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch (error) {
    reportUnexpected(error);
    return null;
  }
}

/** It rejects only if the device cannot be read. */
export async function readJson<Value>(key: string): Promise<Value | null> {
  return parseStored<Value>(await storage.get(key));
}
