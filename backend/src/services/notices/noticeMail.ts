import { fillIn, type Language } from '@church-directory/core';
import { causesOf } from '../../causes';
import type { Context } from '../../context';
import { announcementMail } from '../../i18n/announcementMail';
import type { Mail } from '../../mailer';

const MINUTE_MS = 60_000;
/** Few enough that a stopping server does not wait long for a run to end. */
export const MAILS_PER_RUN = 25;
/** Far longer than the mailer waits. After a crash, the mail is due again when it ends. */
const CLAIM_MS = 10 * MINUTE_MS;
const OUTAGE_PAUSE_MS = 2 * MINUTE_MS;
/** A refused mail is tried again, since a badly set up mail server refuses good addresses too. */
const REFUSED_FOR_GOOD_MS = 3 * 24 * 60 * MINUTE_MS;

interface Claimed {
  userId: string;
  id: string;
  title: string;
  body: string;
  createdAt: Date;
  email: string;
  language: Language;
  isWanted: boolean;
  church: string;
  timeZone: string;
}

const after = (now: Date, milliseconds: number) => new Date(now.getTime() + milliseconds);

/** Moving its time takes the mail for this server alone, without a transaction open while it is sent. */
async function claimNext({ db, clock }: Context): Promise<Claimed | undefined> {
  const now = clock();
  const [claimed] = await db.$queryRaw<Claimed[]>`
    WITH next AS MATERIALIZED (
      SELECT "userId", "id" FROM "Notice" WHERE "mailDueAt" <= ${now}
      ORDER BY "mailDueAt" LIMIT 1 FOR UPDATE SKIP LOCKED)
    UPDATE "Notice" n SET "mailDueAt" = ${after(now, CLAIM_MS)}
    FROM next JOIN "User" u ON u."id" = next."userId" JOIN "Church" c ON c."id" = u."churchId"
    WHERE n."userId" = next."userId" AND n."id" = next."id"
    RETURNING n."userId", n."id", n."title", n."body", n."createdAt", u."email", u."language",
      u."status" = 'active' AND u."announcementEmails" AS "isWanted", c."name" AS "church", c."timeZone"`;
  return claimed;
}

async function setDue(
  { db }: Context,
  { userId, id }: Claimed,
  mailDueAt: Date | null,
): Promise<void> {
  await db.notice.updateMany({ where: { userId, id }, data: { mailDueAt } });
}

/** The mail that failed keeps its longer claim, so it cannot stand in the way of the others. */
async function pauseAll({ db, clock }: Context): Promise<void> {
  await db.$executeRaw`
    UPDATE "Notice" SET "mailDueAt" = ${after(clock(), OUTAGE_PAUSE_MS)}
    WHERE ("userId", "id") IN (
      SELECT "userId", "id" FROM "Notice" WHERE "mailDueAt" <= ${clock()} FOR UPDATE SKIP LOCKED)`;
}

function compose({ config }: Context, claimed: Claimed): Mail {
  const { title, body, church, language, timeZone } = claimed;
  // The date tells the reader when an outage has made "tomorrow" stale.
  const date = claimed.createdAt.toLocaleDateString(language, { dateStyle: 'long', timeZone });
  const values = { title, body, church, date, settings: `${config.publicUrl}/settings` };
  return {
    to: claimed.email,
    subject: fillIn(announcementMail.subject, language, values),
    text: fillIn(announcementMail.text, language, values),
  };
}

/** Whether the mail server is working, and turned down just this recipient or message. */
function isRefusedMail(error: unknown): boolean {
  return causesOf(error).some(({ command }) => command === 'RCPT TO' || command === 'DATA');
}

/** Each wait is as long as all before it. */
function nextTry({ createdAt }: Claimed, now: Date): Date | null {
  const age = now.getTime() - createdAt.getTime();
  return age < REFUSED_FOR_GOOD_MS ? after(now, Math.max(age, CLAIM_MS)) : null;
}

/** Sends some of the mail that is due. A failure is thrown at the end, for the operator's log. */
export async function mailDueNotices(context: Context): Promise<void> {
  const failures: unknown[] = [];
  for (let count = 0; count < MAILS_PER_RUN; count++) {
    const claimed = await claimNext(context);
    if (!claimed) break;
    let due: Date | null = null;
    try {
      if (claimed.isWanted) await context.mailer.send(compose(context, claimed));
    } catch (error) {
      if (!isRefusedMail(error)) {
        await pauseAll(context);
        throw error;
      }
      failures.push(error);
      due = nextTry(claimed, context.clock());
    }
    await setDue(context, claimed, due);
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some mail was refused.');
}
