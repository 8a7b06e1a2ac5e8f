import { causesOf, type Cause } from '../../causes';
import type { Context } from '../../context';
import { HOUR_MS, MINUTE_MS, timeAfter } from '../../durations';
import type { MailTroubleKind } from '../../generated/client';
import type { Mail } from '../../mailer';

const PAUSE_MS: Record<MailTroubleKind, number> = { unavailable: 2 * MINUTE_MS, quota: HOUR_MS };

// Providers agree on no status for a spent quota, so their words are read too.
const SENDING_LIMIT = /\b[45]\.4\.5\b|quota|(sending|rate|daily|hourly|message) limit|too many/i;
const RECIPIENT_LIMIT = /\b[45]\.2\.[12]\b|mailbox|over quota/i;

export interface Failure {
  /** `refused` concerns this one mail. `unconfirmed` mail was cut off, and may have arrived. */
  kind: MailTroubleKind | 'refused' | 'unconfirmed';
  error: unknown;
}

function kindOf(cause: Cause & { timeoutType?: string }): Failure['kind'] {
  const { response, responseCode, command, code, syscall, timeoutType } = cause;
  if (!response) {
    const wasCutOff =
      timeoutType === 'SOCKET_TIMEOUT' || code === 'ECONNECTION' || syscall === 'read';
    return wasCutOff && command === 'CONN' ? 'unconfirmed' : 'unavailable';
  }
  const isAboutMessage = command === 'RCPT TO' || command === 'DATA';
  const isLimit = SENDING_LIMIT.test(response) && !RECIPIENT_LIMIT.test(response);
  if (isLimit && command !== 'CONN') return 'quota';
  return isAboutMessage && responseCode !== 421 ? 'refused' : 'unavailable';
}

async function pauseQueue({ db, clock }: Context, kind: MailTroubleKind): Promise<void> {
  const pausedUntil = timeAfter(clock(), PAUSE_MS[kind]);
  await db.mailTrouble.upsert({
    where: { kind },
    create: { kind, since: clock(), pausedUntil },
    update: { pausedUntil },
  });
}

/** Hands one mail to the mail server. Trouble that would meet any other mail pauses the queue. */
export async function deliver(context: Context, mail: Mail): Promise<Failure | null> {
  try {
    await context.mailer.send(mail);
  } catch (error) {
    const kind = kindOf(causesOf(error)[0] ?? {});
    if (kind !== 'refused') await pauseQueue(context, kind === 'quota' ? kind : 'unavailable');
    return { kind, error };
  }
  await context.db.mailTrouble.deleteMany();
  return null;
}
