import { saveAccessChanges } from '../backup/accessChanges';
import type { Job } from './job';

/** For those that no request to this server made: another server's, a command's or a job's. */
export const accessChangesJob: Job = {
  name: 'saving access changes',
  schedule: '40 * * * * *',
  runsAtStart: true,
  run: saveAccessChanges,
};
