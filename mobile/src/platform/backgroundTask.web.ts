// A closed tab runs nothing.
export const defineBackgroundTask: (work: () => Promise<void>) => void = () => {};
export const runInBackground: (isWanted: boolean) => Promise<void> = () => Promise.resolve();
