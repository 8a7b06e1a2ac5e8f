import { storage } from '@/platform/storage';

/** `null` for a value that is missing or damaged. It rejects only if the device cannot be read. */
export async function readJson<Value>(key: string): Promise<Value | null> {
  const text = await storage.get(key);
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
