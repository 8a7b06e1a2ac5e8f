import { setTimeout as sleep } from 'node:timers/promises';
import {
  NOTICES_KEPT,
  utcOffsetMinutes,
  type HideableField,
  type SyncReply,
  type Viewer,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import { MINUTE_MS, timeAfter } from '../../durations';
import { Prisma, type Family as FamilyRow } from '../../generated/client';
import type { Member } from '../auth/caller';
import { isFamilyShown, seenBy, type ViewerRole } from '../privacy/seenBy';
import { UNDECIDED } from '../requests/requestViews';
import { DETAIL_COLUMNS } from './personColumns';
import { viewFamily, viewPerson, type ViewablePerson } from './personView';

/** The part of a reply that is the same for everyone of one role. */
export type Directory = Pick<
  SyncReply,
  'people' | 'families' | 'relations' | 'milestones' | 'groups' | 'groupMembers'
>;

type ChangedRows = Omit<Directory, 'people' | 'families'> & {
  people: (ViewablePerson & { hiddenFields: HideableField[] })[];
  families: Pick<FamilyRow, 'id' | 'name' | 'photoId'>[];
};

/** Together they are a `SyncReply`. Replies made at one time may hold the very same `shared`. */
export interface SyncParts {
  shared: Directory;
  own: Omit<SyncReply, keyof Directory>;
}

const NO_CHANGES: Directory = {
  people: [],
  families: [],
  relations: [],
  milestones: [],
  groups: [],
  groupMembers: [],
};
const ISO_TIME = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';

/** One statement, so one snapshot. JSON built by the database crosses several times faster than rows. */
export async function readChanges(
  db: Queries,
  viewer: ViewerRole,
  since: Date,
): Promise<Directory> {
  const { churchId, role } = viewer;
  // Members never get them, and reading them is a tenth of the work.
  const privacyColumns =
    role === 'admin' ? Prisma.sql`, "privateFields", "unlisted"` : Prisma.empty;
  const [rows] = await db.$queryRaw<[ChangedRows]>`
    WITH changed AS (
      SELECT "id", ${DETAIL_COLUMNS}, "photoId", "familyId", "status", "version",
        to_char("updatedAt", ${ISO_TIME}) AS "updatedAt", "hiddenFields" ${privacyColumns}
      FROM "Person" p, ${seenBy(viewer)}
      WHERE "churchId" = ${churchId} AND "stamp" > ${since} AND "isShown"
    )
    SELECT
      (SELECT coalesce(json_agg(changed), '[]') FROM changed) AS "people",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "id", "name", "photoId" FROM "Family"
        WHERE "churchId" = ${churchId} AND "stamp" > ${since} AND ${isFamilyShown(viewer)}
      ) item) AS "families",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "id", "name", "type", "description" FROM "Group"
        WHERE "churchId" = ${churchId} AND "stamp" > ${since}
      ) item) AS "groups",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT r."personId", r."relatedPersonId", r."kind"
        FROM changed
        JOIN "Relation" r ON r."personId" = changed."id"
        JOIN "Person" p ON p."id" = r."relatedPersonId", ${seenBy(viewer)}
        WHERE "isShown"
      ) item) AS "relations",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT m."id", m."personId", m."label", m."date"
        FROM changed JOIN "Milestone" m ON m."personId" = changed."id"
      ) item) AS "milestones",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT g."groupId", g."personId", g."isLeader"
        FROM changed JOIN "GroupMember" g ON g."personId" = changed."id"
      ) item) AS "groupMembers"`;
  return {
    ...rows,
    people: rows.people.map((row) => viewPerson(row, { role, hiddenFields: row.hiddenFields })),
    families: rows.families.map(viewFamily),
  };
}

const CROWD_MS = 3000;
/** Devices poll each minute, so the stamps that they hold are about this close. */
const NEARBY_MS = 2 * MINUTE_MS;
const reads = new Set<{ key: string; since: Date; changes: Promise<Directory>; askers: number }>();

/**
 * After an import, an archive or a restart, every device asks for the same large reply within a
 * minute. Those that ask while it is being read wait for that read, and a read that drew a crowd is
 * kept a moment longer. It cannot go stale, since every write changes the stamp in its key.
 * A read from slightly earlier serves as well: a device takes no harm from a row that it already has.
 */
function sharedChanges(context: Context, member: Member, since: Date): Promise<Directory> {
  const key = JSON.stringify([member.churchId, member.church.stamp, member.role]);
  const earliest = timeAfter(since, -NEARBY_MS);
  const read = [...reads].find(
    (other) => other.key === key && other.since >= earliest && other.since <= since,
  ) ?? { key, since, changes: readChanges(context.db, member, since), askers: 0 };
  if (++read.askers === 1) {
    reads.add(read);
    const forget = () => reads.delete(read);
    void read.changes
      .then(() => (read.askers > 1 ? sleep(CROWD_MS, null, { ref: false }) : null))
      .then(forget, forget);
  }
  return read.changes;
}

function readNotices({ db }: Context, member: Member, since: Date): Promise<SyncReply['notices']> {
  return db.$queryRaw`
    SELECT "id", "kind"::text, "title", "body", "personId", to_char("createdAt", ${ISO_TIME}) AS "createdAt"
    FROM "Notice" WHERE "userId" = ${member.id} AND "stamp" > ${since}
    ORDER BY "stamp" DESC, "id" LIMIT ${NOTICES_KEPT}`;
}

async function hasWaitingRequest({ db }: Context, { personId }: Member): Promise<boolean> {
  if (!personId) return false;
  return (await db.changeRequest.count({ where: { personId, status: { in: UNDECIDED } } })) > 0;
}

function viewerOf(member: Member, now: Date): Viewer {
  const { language, birthdayAlerts, announcementAlerts, announcementEmails, requestEmails } =
    member;
  const { id, name, timeZone } = member.church;
  return {
    userId: member.id,
    personId: member.personId,
    role: member.role,
    hiddenFields: member.hiddenFields,
    preferences: {
      language,
      birthdayAlerts,
      announcementAlerts,
      announcementEmails,
      requestEmails,
    },
    church: { id, name, timeZone, utcOffsetMinutes: utcOffsetMinutes(timeZone, now) },
  };
}

/**
 * The reply's stamp was read together with the member's role, before the rows.
 * Whatever is committed in between is therefore sent again next time, never skipped.
 */
export async function syncFor(
  context: Context,
  member: Member,
  since?: string,
): Promise<SyncParts> {
  const { stamp, resetStamp } = member.church;
  const held = since === undefined ? 0 : Date.parse(since);
  const full = held < resetStamp || held > stamp;
  const from = new Date(full ? 0 : held);
  const [shared, notices, isWaiting] =
    held === stamp
      ? [NO_CHANGES, []]
      : await Promise.all([
          sharedChanges(context, member, from),
          readNotices(context, member, from),
          hasWaitingRequest(context, member),
        ]);
  return {
    shared,
    own: {
      stamp: new Date(stamp).toISOString(),
      full,
      viewer: viewerOf(member, context.clock()),
      follows: member.followedPersonIds.map((personId) => ({ userId: member.id, personId })),
      notices,
      hasWaitingRequest: isWaiting,
    },
  };
}
