import cron from 'node-cron';
import type { Context } from '../context';
import type { Job } from './job';
import { noticeJobs } from './notices';

const jobs: Job[] = [...noticeJobs];

/** Returns the function that stops the jobs and waits for those under way. */
export function startJobs(
  context: Context,
  onFailure: (job: Job, error: unknown) => void,
): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();
  const tasks = jobs.map((job) =>
    cron.schedule(job.schedule, () => {
      if (running.has(job)) return;
      running.set(
        job,
        job
          .run(context)
          .catch((error: unknown) => onFailure(job, error))
          .finally(() => running.delete(job)),
      );
    }),
  );
  return async () => {
    for (const task of tasks) await task.destroy();
    await Promise.all(running.values());
  };
}
