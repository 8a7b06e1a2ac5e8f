import { setTimeout } from 'node:timers/promises';
import { CODE_DIGITS, fillIn, type CodeReply, type Language } from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { signInMail } from '../../i18n/signInMail';
import type { Mail } from '../../mailer';
import { Refusal } from '../../refusal';
import { soleChurchName } from '../church/churches';
import { codeTallies, isCodeMailScarce } from '../mail/budget';
import { deliver } from '../mail/delivery';
import { forgetAttempts, inTurn, recordAttempts } from './attempts';
import { issueCode } from './codes';

const CODES_PER_DAY = { usual: 10, rationed: 2 };
/** Under the app's own 15 s. Mail that takes longer goes on by itself. */
const PATIENCE_MS = 10_000;

export interface CodeAsker {
  email: string;
  ip: string;
  language: Language;
}

/** The name of a church that knows the address: as a member's, or as one that it has written to. */
async function churchNameFor(db: Queries, email: string): Promise<string | undefined> {
  const [church] = await db.$queryRaw<{ name: string }[]>`
    SELECT "name" FROM "Church" JOIN (
      SELECT 1 AS rank, "churchId" FROM "User" WHERE "email" = ${email}
      UNION ALL SELECT 2, "churchId" FROM "AccountMove" WHERE "email" = ${email}
      UNION ALL SELECT 3, "churchId" FROM "Invitation" WHERE "email" = ${email}
    ) known ON "churchId" = "id" ORDER BY rank LIMIT 1`;
  return church?.name;
}

function compose({ email, language }: CodeAsker, code: string, church: string | null): Mail {
  const isLong = code.length === CODE_DIGITS.long;
  const values = {
    code: isLong ? code.replace(/\d{4}(?!$)/g, '$& ') : code,
    place: church ?? fillIn(signInMail.anyChurch, language),
    note: isLong ? fillIn(signInMail.whyLong, language) : '',
  };
  return {
    to: email,
    subject: fillIn(signInMail.subject, language, { code }),
    text: fillIn(signInMail.text, language, values),
  };
}

function prepare(context: Context, asker: CodeAsker) {
  return inTurn(context, 'codes', async (turn) => {
    const isRationed = await isCodeMailScarce(turn, asker);
    const church = await churchNameFor(turn.db, asker.email);
    const perDay = isRationed ? CODES_PER_DAY.rationed : CODES_PER_DAY.usual;
    const issued = isRationed && !church ? null : await issueCode(turn, asker.email, perDay);
    const letter = issued && {
      codeId: issued.id,
      attemptIds: await recordAttempts(turn, codeTallies(asker)),
      mail: compose(asker, issued.code, church ?? (await soleChurchName(turn.db))),
    };
    return { isRationed, letter };
  });
}

async function post(
  context: Context,
  { codeId, attemptIds, mail }: { codeId: bigint; attemptIds: string[]; mail: Mail },
): Promise<void> {
  const failure = await deliver(context, mail);
  if (!failure) return;
  // Mail that may have arrived keeps its code, and counts.
  if (failure.kind !== 'unconfirmed') {
    await context.db.signInCode.deleteMany({ where: { id: codeId } });
    await forgetAttempts(context, attemptIds);
  }
  throw new Refusal('mail_unavailable', { cause: failure.error });
}

/** The reply is the same for known and unknown addresses, so it tells no one who is a member. */
export async function sendSignInCode(
  context: Context,
  asker: CodeAsker,
  onLateFailure: (error: unknown) => void,
): Promise<CodeReply> {
  const { isRationed, letter } = await prepare(context, asker);
  const posting = letter && post(context, letter);
  // While only members get mail, waiting for it would show who they are.
  if (!isRationed) await Promise.race([posting, setTimeout(PATIENCE_MS, 0, { ref: false })]);
  posting?.catch(onLateFailure);
  return isRationed ? { sent: true, isRationed } : { sent: letter !== null };
}
