import cron from 'node-cron';
import type { Context } from '../context';
import { accessChangesJob } from './accessChanges';
import { cleanUpJob, upkeepJob } from './housekeeping';
import type { Job } from './job';
import { nightlyBackupJob } from './nightlyBackup';
import { noticeJobs } from './notices';

const everyServer = [...noticeJobs, cleanUpJob, accessChangesJob];
/** A PostgreSQL server tends itself, and its backups are its operator's to schedule. */
const embeddedOnly = [upkeepJob, nightlyBackupJob];

/** A long query holds up the embedded server's timers; the job should then run late, not be dropped. */
const PATIENT = { missedExecutionTolerance: 55_000, suppressMissedWarning: true };

/** Returns the function that stops the jobs and waits for those under way. */
export function startJobs(
  context: Context,
  onFailure: (job: Job, error: unknown) => void,
): () => Promise<void> {
  const jobs = context.config.databaseUrl ? everyServer : [...everyServer, ...embeddedOnly];
  const running = new Map<Job, Promise<void>>();
  const stopping = new AbortController();

  function start(job: Job): void {
    if (running.has(job)) return;
    const run = job
      .run(context, stopping.signal)
      .catch((error: unknown) => {
        if (!stopping.signal.aborted) onFailure(job, error);
      })
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  const tasks = jobs.map((job) => cron.schedule(job.schedule, () => start(job), PATIENT));
  jobs.filter((job) => job.runsAtStart).forEach(start);
  return async () => {
    stopping.abort();
    for (const task of tasks) await task.destroy();
    await Promise.all(running.values());
  };
}
