import { randomInt } from 'node:crypto';
import { CODE_DIGITS, type CodeAnswer } from '@church-directory/core';
import type { Context } from '../../context';
import { DAY_MS, HOUR_MS, MINUTE_MS, timeAfter } from '../../durations';
import type { SignInCode } from '../../generated/client';
import { Refusal } from '../../refusal';
import { countAttempts, inTurn, recordAttempts, type Counting, type Tally } from './attempts';

const CODE_LIFE_MS = 15 * MINUTE_MS;
export const CODES_KEPT_MS = DAY_MS;
const CODES_PER_HOUR = 5;

// A year spans 13 of these windows, so a stranger gets 130 guesses, each against five codes of a
// million at most: one chance in 1,538. Long codes can be guessed at freely, for 1 in 2 × 10¹⁵ a try.
export const WRONG_GUESSES = { limit: 10, windowMs: 30 * DAY_MS };
export const LIVE_CODES = 5;

const emailHashOf = ({ secret }: Counting, email: string) => secret.hash('email', email);
const codeHashOf = ({ secret }: Counting, { email, code }: CodeAnswer) =>
  secret.hash('code', `${email}:${code}`);

function wrongGuesses(email: string): Tally {
  return { kind: 'wrong code', subject: email, windowMs: WRONG_GUESSES.windowMs };
}

async function needsLongCodes(turn: Counting, email: string): Promise<boolean> {
  return (await countAttempts(turn, wrongGuesses(email))) >= WRONG_GUESSES.limit;
}

function isOverLimit(recent: SignInCode[], now: Date, perDay: number): boolean {
  const lastHour = recent.filter(({ sentAt }) => sentAt > timeAfter(now, -HOUR_MS));
  return recent.length >= perDay || lastHour.length >= CODES_PER_HOUR;
}

/**
 * Stores a code to be mailed. Past the address's limits it answers `null` and gives the newest code
 * a new life instead, so whoever used up the limits has only put a working code in the owner's inbox.
 */
export async function issueCode(
  turn: Counting,
  email: string,
  perDay: number,
): Promise<{ id: bigint; code: string } | null> {
  const { signInCode } = turn.db;
  const now = turn.clock();
  const emailHash = emailHashOf(turn, email);
  const expiresAt = timeAfter(now, CODE_LIFE_MS);
  const isLong = await needsLongCodes(turn, email);
  const recent = await signInCode.findMany({
    where: { emailHash, sentAt: { gt: timeAfter(now, -CODES_KEPT_MS) } },
    orderBy: { id: 'desc' },
  });
  const [newest] = recent;
  const isNewestUsable = newest && !newest.isUsed && (newest.isLong || !isLong);
  if (isNewestUsable && isOverLimit(recent, now, perDay)) {
    await signInCode.update({ where: { id: newest.id }, data: { expiresAt } });
    return null;
  }
  const length = isLong ? CODE_DIGITS.long : CODE_DIGITS.short;
  const code = Array.from({ length }, () => randomInt(10)).join('');
  const codeHash = codeHashOf(turn, { email, code });
  const { id } = await signInCode.create({
    data: { emailHash, codeHash, isLong, sentAt: now, expiresAt },
  });
  return { id, code };
}

/** Refuses unless the answer is a live code of its address, and uses that code up. */
export async function redeemCode(context: Context, answer: CodeAnswer): Promise<void> {
  const emailHash = emailHashOf(context, answer.email);
  const isLong = answer.code.length === CODE_DIGITS.long;
  const refusal = await inTurn(context, emailHash, async (turn) => {
    if (!isLong && (await needsLongCodes(turn, answer.email))) return 'long_code_needed';
    const live = await turn.db.signInCode.findMany({
      where: { emailHash, isLong, isUsed: false, expiresAt: { gt: turn.clock() } },
      orderBy: { id: 'desc' },
      take: LIVE_CODES,
    });
    const match = live.find(({ codeHash }) => codeHash === codeHashOf(turn, answer));
    if (match) await turn.db.signInCode.update({ where: { id: match.id }, data: { isUsed: true } });
    else if (!isLong && live.length > 0) await recordAttempts(turn, [wrongGuesses(answer.email)]);
    return match ? null : 'wrong_code';
  });
  // Thrown only now, since within the turn it would take the count back.
  if (refusal) throw new Refusal(refusal);
}
