/** A browser keeps no copy of what is picked or saved. */
export function discardWorkingFiles(): Promise<void> {
  return Promise.resolve();
}
