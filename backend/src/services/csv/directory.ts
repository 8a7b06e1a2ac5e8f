import {
  groupBy,
  type Family,
  type Group,
  type GroupMember,
  type PersonField,
  type Privacy,
  type Relation,
} from '@church-directory/core';
import type { ChurchWrite } from '../write/churchWrite';
import { DETAIL_COLUMNS } from '../directory/personColumns';
import type { FormerValue, Person } from '../../generated/client';

export type StoredPerson = Pick<
  Person,
  PersonField | 'id' | 'photoId' | 'familyId' | 'status' | 'version'
> &
  Privacy & { updatedAt: string };
export type StoredFamily = Pick<Family, 'id' | 'name'>;
export type StoredGroup = Pick<Group, 'id' | 'name' | 'type'>;

export type Former = Omit<FormerValue, 'churchId'>;

/** All of a church that a file can say something about. */
export interface Directory {
  people: StoredPerson[];
  families: Map<string, StoredFamily>;
  /** Those with members first, then by id: the order that numbers groups of one name. */
  groups: Map<string, StoredGroup>;
  /** By person. */
  memberships: Map<string, GroupMember[]>;
  relations: Map<string, Relation[]>;
  /** What each person's record said until it was changed in the app. */
  formers: Map<string, Former[]>;
  erasedIds: Set<string>;
  erasedNames: Set<string>;
}

interface Lists {
  people: StoredPerson[];
  families: StoredFamily[];
  groups: StoredGroup[];
  members: GroupMember[];
  relations: Relation[];
  formers: Former[];
  erasedIds: string[];
  erasedNames: string[];
}

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);
const indexed = <Row extends { id: string }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.id, row]));

export async function readDirectory({ tx, churchId }: ChurchWrite): Promise<Directory> {
  const [{ people, families, groups, members, ...lists }] = await tx.$queryRaw<[Lists]>`
    SELECT
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "id", ${DETAIL_COLUMNS}, "photoId", "familyId", "status", "version", "updatedAt",
          "privateFields", "unlisted"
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
      ) item) AS "members",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "personId", "relatedPersonId", "kind" FROM "Relation" WHERE "churchId" = ${churchId}
      ) item) AS "relations",
      (SELECT coalesce(json_agg(item), '[]') FROM (
        SELECT "personId", "field", "value", "version" FROM "FormerValue" WHERE "churchId" = ${churchId}
      ) item) AS "formers",
      (SELECT coalesce(json_agg("personId"), '[]') FROM "Erasure"
        WHERE "churchId" = ${churchId} AND "personId" IS NOT NULL) AS "erasedIds",
      (SELECT coalesce(json_agg("mark"), '[]') FROM "ErasedName"
        WHERE "churchId" = ${churchId}) AS "erasedNames"`;
  const peopled = new Set(members.map(({ groupId }) => groupId));
  const isEmpty = ({ id }: StoredGroup) => Number(!peopled.has(id));
  members.sort((a, b) => (a.groupId < b.groupId ? -1 : 1));
  return {
    people: people.sort(byId),
    families: indexed(families.sort(byId)),
    groups: indexed(groups.sort((a, b) => isEmpty(a) - isEmpty(b) || byId(a, b))),
    memberships: groupBy(members, ({ personId }) => personId),
    relations: groupBy(lists.relations, ({ personId }) => personId),
    formers: groupBy(lists.formers, ({ personId }) => personId),
    erasedIds: new Set(lists.erasedIds),
    erasedNames: new Set(lists.erasedNames),
  };
}

/** What the app has replaced in one field of a person, since that `version` of them. Blank is ''. */
export function formerValues(
  { formers }: Directory,
  personId: string,
  field: string,
  version = 0,
): string[] {
  return (formers.get(personId) ?? [])
    .filter((former) => former.field === field && former.version >= version)
    .map(({ value }) => value);
}
