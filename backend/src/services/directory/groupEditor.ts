import {
  fullName,
  type Group,
  type GroupDetails,
  type GroupEdit,
  type GroupMember,
  type MembershipDetails,
} from '@church-directory/core';
import type { Context } from '../../context';
import { found } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite, type LogDraft } from '../write/churchWrite';
import { createOnce } from '../write/createOnce';
import { actionBetween, uncontestedDifferences } from '../write/edits';
import { findPerson } from './personRecords';

async function findGroup({ tx, churchId }: ChurchWrite, id: string): Promise<Group> {
  return found(await tx.group.findFirst({ where: { id, churchId } }));
}

const detailsOf = ({ name, type, description }: Group) => ({ name, type, description });

function aboutGroup(group: Group): Pick<LogDraft, 'entity' | 'entityId' | 'label'> {
  return { entity: 'group', entityId: group.id, label: group.name };
}

export function createGroup(
  context: Context,
  admin: Member,
  details: GroupDetails,
  idempotencyKey?: string,
): Promise<Group> {
  return createOnce<Group>(context, admin, {
    scope: ['group'],
    idempotencyKey,
    find: ({ tx }, id) => tx.group.findUnique({ where: { id } }),
    async create({ tx, churchId }, id) {
      const group = await tx.group.create({ data: { ...details, id, churchId } });
      return { result: group, log: [{ action: 'create', ...aboutGroup(group), after: details }] };
    },
  });
}

export function editGroup(
  context: Context,
  admin: Member,
  id: string,
  { was, ...wanted }: GroupEdit,
): Promise<Group> {
  return writeAsAdmin(context, admin, async (write) => {
    const current = await findGroup(write, id);
    const difference = uncontestedDifferences(detailsOf(current), wanted, was);
    if (!difference) return { result: current, log: [] };
    const group = await write.tx.group.update({ where: { id }, data: difference.after });
    return { result: group, log: [{ action: 'update', ...aboutGroup(group), ...difference }] };
  });
}

export function removeGroup(context: Context, admin: Member, id: string): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const group = await findGroup(write, id);
    await write.tx.group.delete({ where: { id } });
    return {
      result: undefined,
      log: [{ action: 'delete', ...aboutGroup(group), before: detailsOf(group) }],
    };
  });
}

type MembershipKey = Pick<GroupMember, 'groupId' | 'personId'>;

/** Notes the membership as it stands, and answers how to log what becomes of it. */
async function membershipLogger(write: ChurchWrite, key: MembershipKey) {
  const group = await findGroup(write, key.groupId);
  const person = await findPerson(write, key.personId);
  const current = await write.tx.groupMember.findUnique({ where: { groupId_personId: key } });
  const logged = (membership: GroupMember | null) =>
    membership ? { group: group.name, isLeader: membership.isLeader } : undefined;
  const logChangeTo = (wanted: GroupMember | null): LogDraft[] =>
    current?.isLeader === wanted?.isLeader
      ? []
      : [
          {
            ...actionBetween(logged(current), logged(wanted)),
            entity: 'groupMember',
            entityId: person.id,
            label: fullName(person),
          },
        ];
  return logChangeTo;
}

export function setMembership(
  context: Context,
  admin: Member,
  key: MembershipKey,
  details: MembershipDetails,
): Promise<GroupMember> {
  return writeAsAdmin(context, admin, async (write) => {
    const logChangeTo = await membershipLogger(write, key);
    const membership = await write.tx.groupMember.upsert({
      where: { groupId_personId: key },
      create: { ...key, ...details, churchId: write.churchId },
      update: details,
    });
    return { result: membership, log: logChangeTo(membership) };
  });
}

export function endMembership(context: Context, admin: Member, key: MembershipKey): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const logChangeTo = await membershipLogger(write, key);
    await write.tx.groupMember.deleteMany({ where: key });
    return { result: undefined, log: logChangeTo(null) };
  });
}
