import { randomInt } from 'node:crypto';
import { fillIn, type Language, type Tokens } from '@church-directory/core';
import type { Context } from '../../context';
import { signInMail } from '../../i18n/signInMail';
import { Refusal } from '../../refusal';
import { spendAttempt } from './attempts';
import { startSession, userWithEmail } from './sessions';

const CODE_LIFE_MS = 15 * 60_000;
const TRIES_PER_CODE = 5;
const SENDS_PER_HOUR = 5;

function hashes({ secret }: Context, email: string, code: string) {
  return {
    emailHash: secret.hash('email', email),
    codeHash: secret.hash('code', `${email}:${code}`),
  };
}

/** Known and unknown addresses are treated alike, so the reply tells no one who is a member. */
export async function sendSignInCode(
  context: Context,
  email: string,
  language: Language,
): Promise<void> {
  const attempt = await spendAttempt(context, {
    kind: 'sign-in code',
    subject: email,
    perHour: SENDS_PER_HOUR,
  });
  if (!attempt) throw new Refusal('too_many_codes');

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await context.mailer.send({
      to: email,
      subject: fillIn(signInMail.subject, language, { code }),
      text: fillIn(signInMail.text, language, { code }),
    });
  } catch (cause) {
    await attempt.refund();
    throw new Refusal('mail_unavailable', { cause });
  }
  // Stored only once sent: a send that is refunded must not buy five more guesses.
  const { emailHash, codeHash } = hashes(context, email, code);
  const fresh = {
    codeHash,
    tries: 0,
    expiresAt: new Date(context.clock().getTime() + CODE_LIFE_MS),
  };
  await context.db.signInCode.upsert({
    where: { emailHash },
    create: { emailHash, ...fresh },
    update: fresh,
  });
}

export async function signInWithCode(
  context: Context,
  answer: { email: string; code: string },
  language: Language,
): Promise<Required<Tokens>> {
  const { db } = context;
  const { emailHash, codeHash } = hashes(context, answer.email, answer.code);
  const tried = await db.signInCode.updateMany({
    where: { emailHash, tries: { lt: TRIES_PER_CODE }, expiresAt: { gt: context.clock() } },
    data: { tries: { increment: 1 } },
  });
  const isRight =
    tried.count === 1 &&
    (await db.signInCode.deleteMany({ where: { emailHash, codeHash } })).count === 1;
  if (!isRight) throw new Refusal('wrong_code');
  return startSession(context, await userWithEmail(context, answer.email, language));
}
