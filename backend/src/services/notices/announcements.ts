import {
  announcementSchema,
  type Announcement,
  type AnnouncementDraft,
  type AnnouncementsReply,
  type Reach,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import type { Announcement as AnnouncementRow } from '../../generated/client';
import { found } from '../../refusal';
import { countReach, recipientsOf } from './audience';
import type { Member } from '../auth/caller';
import { describeMail } from '../mail/queue';
import { writeChurch, type ChurchWrite } from '../write/churchWrite';
import { createOnce } from '../write/createOnce';

const ANNOUNCEMENTS_LISTED = 50;

async function viewAnnouncements(db: Queries, rows: AnnouncementRow[]): Promise<Announcement[]> {
  const unsent = await db.queuedMail.groupBy({
    by: 'announcementId',
    where: { announcementId: { in: rows.map(({ id }) => id) } },
    _count: { _all: true, dueAt: true },
  });
  return rows.map((row) => {
    const counts = unsent.find(({ announcementId }) => announcementId === row.id)?._count;
    const { _all: all = 0, dueAt: waiting = 0 } = counts ?? {};
    const mail = { waiting, failed: all - waiting };
    return announcementSchema.parse({ ...row, sentAt: row.sentAt.toISOString(), mail });
  });
}

/** The audience is whoever belongs to it at delivery. */
async function deliver({ tx, churchId, now }: ChurchWrite, id: string): Promise<AnnouncementRow> {
  const announcement = await tx.announcement.findUniqueOrThrow({ where: { id } });
  if (announcement.deliveryStatus !== 'queued') return announcement;

  const { title, body, groupId } = announcement;
  const reach = await countReach(tx, { churchId, groupId });
  await tx.$executeRaw`
    WITH reached AS (${recipientsOf({ churchId, groupId })}), mailed AS (
      INSERT INTO "QueuedMail" ("churchId", "kind", "userId", "announcementId", "dueAt")
      SELECT ${churchId}, 'announcement', "id", ${id}, ${now} FROM reached WHERE "announcementEmails")
    INSERT INTO "Notice" ("id", "churchId", "userId", "kind", "title", "body", "createdAt")
    SELECT ${`announcement:${id}`}, ${churchId}, "id", 'announcement', ${title}, ${body}, ${now}
    FROM reached`;

  let failureReason: Announcement['failureReason'] = null;
  if (reach.recipients === 0) {
    const isGone = groupId !== null && (await tx.group.count({ where: { id: groupId } })) === 0;
    failureReason = isGone ? 'group_removed' : 'no_recipients';
  }
  return tx.announcement.update({
    where: { id },
    data: { ...reach, failureReason, deliveryStatus: failureReason ? 'failed' : 'sent' },
  });
}

function deliverNow(context: Context, { id, churchId }: AnnouncementRow): Promise<AnnouncementRow> {
  return writeChurch(context, churchId, (write) => deliver(write, id));
}

function enqueue(
  context: Context,
  admin: Member,
  { title, body, groupId }: AnnouncementDraft,
  idempotencyKey: string | undefined,
): Promise<AnnouncementRow> {
  return createOnce(context, admin, {
    scope: ['announcement', title, body, groupId],
    idempotencyKey,
    find: ({ tx }, id) => tx.announcement.findUnique({ where: { id } }),
    async create({ tx, churchId, now }, id) {
      const groupName = groupId
        ? found(await tx.group.findFirst({ where: { id: groupId, churchId } })).name
        : null;
      const result = await tx.announcement.create({
        data: { id, churchId, title, body, groupId, groupName, sentBy: admin.id, sentAt: now },
      });
      const after = { title, body, ...(groupName !== null && { group: groupName }) };
      return {
        result,
        log: [{ action: 'send', entity: 'announcement', entityId: id, label: title, after }],
      };
    },
  });
}

export async function announce(
  context: Context,
  admin: Member,
  draft: AnnouncementDraft,
  idempotencyKey?: string,
): Promise<Announcement> {
  const queued = await enqueue(context, admin, draft, idempotencyKey);
  // It is safely queued: the job delivers it, or logs why it cannot.
  const row = await deliverNow(context, queued).catch(() => queued);
  return found((await viewAnnouncements(context.db, [row]))[0]);
}

/** Finishes what a crash left between queueing and delivery. */
export async function deliverQueuedAnnouncements(context: Context): Promise<void> {
  const queued = await context.db.announcement.findMany({
    where: { deliveryStatus: 'queued' },
    orderBy: { sentAt: 'asc' },
  });
  for (const announcement of queued) await deliverNow(context, announcement);
}

export async function listAnnouncements(
  context: Context,
  { churchId }: Member,
): Promise<AnnouncementsReply> {
  const { db } = context;
  const rows = await db.announcement.findMany({
    where: { churchId },
    orderBy: { sentAt: 'desc' },
    take: ANNOUNCEMENTS_LISTED,
  });
  const announcements = await viewAnnouncements(db, rows);
  return { announcements, ...(await describeMail(context, churchId)) };
}

export async function previewReach(
  { db }: Context,
  { churchId }: Member,
  groupId: string | null = null,
): Promise<Reach> {
  if (groupId) found(await db.group.findFirst({ where: { id: groupId, churchId } }));
  return countReach(db, { churchId, groupId });
}
