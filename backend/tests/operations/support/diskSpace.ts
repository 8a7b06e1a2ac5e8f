import { onTestFinished, vi } from 'vitest';
import * as diskSpace from '../../../src/database/diskSpace';

/** For the rest of the test, the disk has as much room as `freeBytes` answers. */
export function pretendRoom(freeBytes) {
  const spy = vi.spyOn(diskSpace, 'freeBytesIn').mockImplementation(async () => freeBytes());
  onTestFinished(() => spy.mockRestore());
}
