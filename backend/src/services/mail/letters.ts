import {
  fillIn,
  languages,
  type Language,
  type Phrase,
  type PhraseValues,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Church, MailKind, QueuedMail, User } from '../../generated/client';
import { queuedMail } from '../../i18n/queuedMail';
import type { Mail } from '../../mailer';
import { invitedAdults } from '../invitations/states';
import { countWaitingRequests } from './requestReminders';

interface Letter {
  to: string;
  /** `null` when the reader's is not known. */
  language: Language | null;
  wording: Record<'subject' | 'text', Phrase>;
  values?: PhraseValues;
}

/** Answers `null` for mail that has lost its point while it waited. */
type Writer = (context: Context, queued: QueuedMail, church: Church) => Promise<Letter | null>;

const addressedTo = ({ email, language }: User) => ({ to: email, language });

const writers: Record<MailKind, Writer> = {
  async announcement({ db }, { userId, announcementId }, { timeZone }) {
    const user = await db.user.findFirst({
      where: { id: userId ?? '', status: 'active', announcementEmails: true },
    });
    const announcement = await db.announcement.findUnique({ where: { id: announcementId ?? '' } });
    if (!user || !announcement) return null;
    const { title, body, sentAt } = announcement;
    // The date tells the reader when a delay has made "tomorrow" stale.
    const date = sentAt.toLocaleDateString(user.language, { dateStyle: 'long', timeZone });
    const values = { title, body, date };
    return { ...addressedTo(user), wording: queuedMail.announcement, values };
  },

  async invitation(context, { email, churchId }) {
    if (!email || (await invitedAdults(context, churchId, email)).length === 0) return null;
    return { to: email, language: null, wording: queuedMail.invitation };
  },

  async decision({ db }, { applicationId }) {
    const application = await db.application.findUnique({
      where: { id: applicationId ?? '' },
      include: { user: true },
    });
    if (!application) return null;
    const { user, status, reason } = application;
    if (status === 'approved') return { ...addressedTo(user), wording: queuedMail.approved };
    const values = { reason: reason ?? '' };
    return user.churchId ? null : { ...addressedTo(user), wording: queuedMail.rejected, values };
  },

  async requests({ db, clock }, { userId, churchId }) {
    const count = await countWaitingRequests(db, churchId);
    if (count === 0) return null;
    const [admin] = await db.user.updateManyAndReturn({
      where: { id: userId ?? '', role: 'admin', status: 'active', requestEmails: true },
      data: { requestsMailedAt: clock() },
    });
    return admin
      ? { ...addressedTo(admin), wording: queuedMail.requests, values: { count } }
      : null;
  },

  async move({ db }, { userId }) {
    const move = await db.accountMove.findUnique({
      where: { userId: userId ?? '' },
      include: { user: true },
    });
    return move && { ...addressedTo(move.user), to: move.email, wording: queuedMail.move };
  },
};

/** The language that most of the church's users read comes first. */
async function languagesOf({ db }: Context, churchId: string): Promise<Language[]> {
  const [commonest] = await db.user.groupBy({
    by: 'language',
    where: { churchId },
    orderBy: { _count: { language: 'desc' } },
    take: 1,
  });
  return [...new Set([commonest?.language ?? 'en', ...languages])];
}

/** Worded only now, so that it follows what is true and wanted at the time of sending. */
export async function composeLetter(context: Context, queued: QueuedMail): Promise<Mail | null> {
  const church = await context.db.church.findUniqueOrThrow({ where: { id: queued.churchId } });
  const letter = await writers[queued.kind](context, queued, church);
  if (!letter) return null;
  const { to, language, wording } = letter;
  const values = {
    ...letter.values,
    email: to,
    church: church.name,
    url: context.config.publicUrl,
  };
  const written = language ? [language] : await languagesOf(context, church.id);
  return {
    to,
    subject: fillIn(wording.subject, written[0] ?? 'en', values),
    text: written.map((each) => fillIn(wording.text, each, values)).join('\n* * *\n\n'),
  };
}
