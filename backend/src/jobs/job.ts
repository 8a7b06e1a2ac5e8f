import type { Context } from '../context';

/** Work that the server repeats. It reads the time from the context, and is safe to run twice at once. */
export interface Job {
  name: string;
  /** A cron expression, in the server's own time. */
  schedule: string;
  run(context: Context): Promise<void>;
}
