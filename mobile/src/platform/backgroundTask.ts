import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { reportUnexpected } from './reportError';

const NAME = 'sync';
/** A wish only: the system decides, and iOS may wait for days. */
const EVERY_MINUTES = 60;

/** Call it at launch: the system may start the app for this alone, with no screen. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(NAME, () =>
    work().then(
      () => Success,
      (error: unknown) => {
        reportUnexpected(error);
        return Failed;
      },
    ),
  );
}

export function runInBackground(isWanted: boolean): Promise<void> {
  return isWanted
    ? BackgroundTask.registerTaskAsync(NAME, { minimumInterval: EVERY_MINUTES })
    : BackgroundTask.unregisterTaskAsync(NAME);
}
