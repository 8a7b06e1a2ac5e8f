import type { MailHoldUp } from '@church-directory/core';
import type { Context } from '../../context';
import { DAY_MS, HOUR_MS, MINUTE_MS, timeAfter } from '../../durations';
import type { QueuedMail } from '../../generated/client';
import { forgetAttempts, inTurn, recordAttempts } from '../auth/attempts';
import { isQueueAheadOfPace, isQueueShareSpent, queueTallies } from './budget';
import { deliver, type Failure } from './delivery';
import { composeLetter } from './letters';

/** Far longer than the mailer waits. After a crash, the mail is due again when it ends. */
const CLAIM_MS = 10 * MINUTE_MS;
/** A refused mail is tried again, since a badly set up mail server refuses good addresses too. */
const RETRY_WAITS_MS = [10 * MINUTE_MS, 4 * HOUR_MS];
const LONGEST_TROUBLE_MS = 3 * DAY_MS;

interface Claim {
  queued: QueuedMail;
  attemptIds: string[];
}

/** Moving its time takes the mail for this server alone, without a transaction open while it is sent. */
async function claimNext(context: Context): Promise<Claim | null> {
  const now = context.clock();
  const due = { dueAt: { lte: now } };
  if (!(await context.db.queuedMail.findFirst({ where: due }))) return null;
  return inTurn(context, 'mail queue', async (turn) => {
    const { mailTrouble, queuedMail } = turn.db;
    const isPaused = (await mailTrouble.count({ where: { pausedUntil: { gt: now } } })) > 0;
    if (isPaused || (await isQueueAheadOfPace(turn)) || (await isQueueShareSpent(turn)))
      return null;
    const queued = await queuedMail.findFirst({
      where: due,
      orderBy: [{ kind: 'asc' }, { dueAt: 'asc' }, { id: 'asc' }],
    });
    if (!queued) return null;
    const dueAt = timeAfter(now, CLAIM_MS);
    await queuedMail.updateMany({ where: { id: queued.id }, data: { dueAt } });
    return { queued, attemptIds: await recordAttempts(turn, queueTallies) };
  });
}

async function retryOrGiveUp(
  { db, clock }: Context,
  { id, tries }: QueuedMail,
  { kind }: Failure,
): Promise<void> {
  // Mail that may have arrived gets one more try only: each could be another copy.
  const wait = kind === 'unconfirmed' && tries > 0 ? undefined : RETRY_WAITS_MS[tries];
  await db.queuedMail.updateMany({
    where: { id },
    data: { tries: tries + 1, dueAt: wait ? timeAfter(clock(), wait) : null },
  });
}

/** Trouble costs a mail none of its tries, but after days of it, all that waited is given up. */
async function waitOutTrouble({ db, clock }: Context, { id, dueAt }: QueuedMail): Promise<void> {
  await db.queuedMail.updateMany({ where: { id }, data: { dueAt } });
  const longAgo = { lte: timeAfter(clock(), -LONGEST_TROUBLE_MS) };
  if (await db.mailTrouble.count({ where: { since: longAgo } }))
    await db.queuedMail.updateMany({ where: { dueAt: longAgo }, data: { dueAt: null } });
}

async function send(context: Context, { queued, attemptIds }: Claim): Promise<Failure | null> {
  const mail = await composeLetter(context, queued);
  const failure = mail && (await deliver(context, mail));
  const isTrouble = failure?.kind === 'unavailable' || failure?.kind === 'quota';
  if (!mail || isTrouble) await forgetAttempts(context, attemptIds);
  if (!failure) await context.db.queuedMail.deleteMany({ where: { id: queued.id } });
  else if (isTrouble) await waitOutTrouble(context, queued);
  else await retryOrGiveUp(context, queued, failure);
  return failure;
}

/** One at a time, as far as pace and budget allow. Failures are thrown at the end, for the log. */
export async function sendQueuedMail(context: Context, stopping?: AbortSignal): Promise<void> {
  const errors: unknown[] = [];
  while (!stopping?.aborted) {
    const claim = await claimNext(context);
    if (!claim) break;
    const failure = await send(context, claim);
    if (failure) errors.push(failure.error);
  }
  if (errors.length > 0) throw new AggregateError(errors, 'Some mail was not sent.');
}

/** For the admin's screens. A hold-up is named only to a church whose mail is waiting. */
export async function describeMail(
  context: Context,
  churchId: string,
): Promise<{ mailIsSetUp: boolean; mailHoldUp: MailHoldUp | null }> {
  const { db, config } = context;
  const mailIsSetUp = config.smtpUrl !== undefined;
  if (!(await db.queuedMail.findFirst({ where: { churchId, dueAt: { not: null } } })))
    return { mailIsSetUp, mailHoldUp: null };
  const trouble = await db.mailTrouble.findFirst({ orderBy: { pausedUntil: 'desc' } });
  const mailHoldUp = trouble?.kind ?? ((await isQueueShareSpent(context)) ? 'budget' : null);
  return { mailIsSetUp, mailHoldUp };
}
