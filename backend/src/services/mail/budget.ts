import { DAY_MS, MINUTE_MS } from '../../durations';
import { countAttempts, type Counting, type Tally } from '../auth/attempts';

/**
 * Of MAIL_PER_DAY. Neither strangers nor announcements can take all that the other needs, and what
 * lies past `together` is kept for the codes of members and the invited.
 */
const SHARES = { queue: 0.7, codes: 0.6, codesOfOneCaller: 0.5, together: 0.85 };
/** To all the other spellings of one mailbox: `name+anything@`, and at Gmail `n.a.m.e@`. */
const ALIAS_CODES_PER_DAY = 10;

const allCodes: Tally = { kind: 'code mail', windowMs: DAY_MS };
const allQueued: Tally = { kind: 'queued mail', windowMs: DAY_MS };
const queuedLately: Tally = { kind: 'queued mail lately', windowMs: MINUTE_MS };

/** What one mail from the queue counts towards. */
export const queueTallies = [allQueued, queuedLately];

interface Asker {
  email: string;
  ip: string;
}

const codesAskedFrom = (ip: string): Tally => ({ ...allCodes, subject: `from ${ip}` });

function codesToAliasesOf(email: string): Tally | null {
  const mailbox = email.replace(/\+.*@/, '@').replace(/\.(?=.*@(gmail|googlemail)\.com$)/g, '');
  return mailbox === email ? null : { ...allCodes, subject: `to ${mailbox}` };
}

/** What one code's mail counts towards. */
export function codeTallies({ email, ip }: Asker): Tally[] {
  return [allCodes, codesAskedFrom(ip), codesToAliasesOf(email)].filter((tally) => tally !== null);
}

async function isSpent(context: Counting, share: number, ...tallies: Tally[]): Promise<boolean> {
  let count = 0;
  for (const tally of tallies) count += await countAttempts(context, tally);
  return count >= share * context.config.mailPerDay;
}

export async function isCodeMailScarce(context: Counting, { email, ip }: Asker): Promise<boolean> {
  const aliases = codesToAliasesOf(email);
  return (
    (aliases !== null && (await countAttempts(context, aliases)) >= ALIAS_CODES_PER_DAY) ||
    (await isSpent(context, SHARES.codesOfOneCaller, codesAskedFrom(ip))) ||
    (await isSpent(context, SHARES.codes, allCodes)) ||
    isSpent(context, SHARES.together, allCodes, allQueued)
  );
}

export async function isQueueShareSpent(context: Counting): Promise<boolean> {
  return (
    (await isSpent(context, SHARES.queue, allQueued)) ||
    isSpent(context, SHARES.together, allCodes, allQueued)
  );
}

export async function isQueueAheadOfPace(context: Counting): Promise<boolean> {
  return (await countAttempts(context, queuedLately)) >= context.config.mailPerMinute;
}
