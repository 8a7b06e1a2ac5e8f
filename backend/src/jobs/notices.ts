import { NOTICES_KEPT } from '@church-directory/core';
import type { Context } from '../context';
import { DAY_MS, timeAfter } from '../durations';
import { clearErasedFromOutbox } from '../services/mail/outbox';
import { sendQueuedMail } from '../services/mail/queue';
import { queueRequestReminders } from '../services/mail/requestReminders';
import { deliverQueuedAnnouncements } from '../services/notices/announcements';
import { storeBirthdayNotices } from '../services/notices/birthdayNotices';
import type { Job } from './job';

/** A birthday's notice is what stops a second one, so it stays until its day has ended in every zone. */
const ALWAYS_KEPT_MS = 2 * DAY_MS;

/** No sync would send these, so no device needs to hear that they went. */
async function pruneNotices({ db, clock }: Context): Promise<void> {
  await db.$executeRaw`
    DELETE FROM "Notice" n
    USING "User" u, LATERAL (
      SELECT "stamp" FROM "Notice" WHERE "userId" = u."id"
      ORDER BY "stamp" DESC OFFSET ${NOTICES_KEPT - 1} LIMIT 1) last_kept
    WHERE n."userId" = u."id" AND n."stamp" < last_kept."stamp"
      AND n."createdAt" < ${timeAfter(clock(), -ALWAYS_KEPT_MS)}`;
}

export const noticeJobs: Job[] = [
  { name: 'birthday notices', schedule: '* * * * *', run: storeBirthdayNotices },
  { name: 'queued announcements', schedule: '20 * * * * *', run: deliverQueuedAnnouncements },
  { name: 'request reminders', schedule: '40 * * * * *', run: queueRequestReminders },
  { name: 'queued mail', schedule: '*/5 * * * * *', run: sendQueuedMail },
  { name: 'outbox after erasures', schedule: '*/5 * * * * *', run: clearErasedFromOutbox },
  { name: 'old notices', schedule: '47 */6 * * *', run: pruneNotices },
];
