import { reportUnexpected } from '@/platform/reportError';

const tasks: (() => unknown)[] = [];

/** For a store to drop what it holds of the user. Their storage is wiped for it. */
export function whenSignedOut(task: () => unknown): void {
  tasks.push(task);
}

/** One that fails does not stop the others. */
export async function runSignOutTasks(): Promise<void> {
  await Promise.all(
    tasks.map((task) => new Promise((resolve) => resolve(task())).catch(reportUnexpected)),
  );
}
