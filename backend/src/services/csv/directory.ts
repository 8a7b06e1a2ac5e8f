import { groupBy, type Family, type Group, type GroupMember } from '@church-directory/core';
import type { ChurchWrite } from '../write/churchWrite';
import { DETAIL_COLUMNS } from '../directory/personColumns';
import type { ViewablePerson } from '../directory/personView';

export type StoredPerson = ViewablePerson & { updatedAt: string };
export type StoredFamily = Pick<Family, 'id' | 'name'>;
export type StoredGroup = Pick<Group, 'id' | 'name' | 'type'>;

/** All of a church that a file can say something about. */
export interface Directory {
  people: StoredPerson[];
  families: Map<string, StoredFamily>;
  /** Those with members first, then by id: the order that numbers groups of one name. */
  groups: Map<string, StoredGroup>;
  /** By person. */
  memberships: Map<string, GroupMember[]>;
}

interface Lists {
  people: StoredPerson[];
  families: StoredFamily[];
  groups: StoredGroup[];
  members: GroupMember[];
}

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);
const indexed = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.id, row]));

export async function readDirectory({ tx, churchId }: ChurchWrite): Promise<Directory> {
  const [{ people, families, groups, members }] = await tx.$queryRaw<[Lists]>`
    SELECT
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "id", ${DETAIL_COLUMNS}, "photoId", "familyId", "status", "version", "updatedAt"
        FROM "Person" WHERE "churchId" = ${churchId}
      ) item) AS "people",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "id", "name" FROM "Family" WHERE "churchId" = ${churchId}
      ) item) AS "families",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "id", "name", "type" FROM "Group" WHERE "churchId" = ${churchId}
      ) item) AS "groups",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "groupId", "personId", "isLeader" FROM "GroupMember"
        WHERE "groupId" = ANY (ARRAY(SELECT "id" FROM "Group" WHERE "churchId" = ${churchId}))
      ) item) AS "members"`;
  const peopled = new Set(members.map(({ groupId }) => groupId));
  const isEmpty = ({ id }: StoredGroup) => Number(!peopled.has(id));
  members.sort((a, b) => (a.groupId < b.groupId ? -1 : 1));
  return {
    people: people.sort(byId),
    families: indexed(families.sort(byId)),
    groups: indexed(groups.sort((a, b) => isEmpty(a) - isEmpty(b) || byId(a, b))),
    memberships: groupBy(members, ({ personId }) => personId),
  };
}
