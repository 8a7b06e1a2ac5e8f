import type { Context } from '../context';

/** Work that the server repeats. It reads the time from the context, and is safe to run twice at once. */
export interface Job {
  name: string;
  /** A cron expression, in the server's own time. */
  schedule: string;
  runsAtStart?: boolean;
  /** The server waits for its jobs before it stops, so a long one gives up when `stopping` fires. */
  run(context: Context, stopping?: AbortSignal): Promise<void>;
}
