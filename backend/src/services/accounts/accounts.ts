import {
  differences,
  fullName,
  type Account,
  type AccountChange,
  type LoggedValues,
} from '@church-directory/core';
import type { Context } from '../../context';
import type { AccountMove, Person as PersonRow, User as UserRow } from '../../generated/client';
import { found, Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type ChurchWrite, type LogDraft } from '../write/churchWrite';
import { keepAnAdmin } from './lastAdmin';
import { findPerson } from '../directory/personRecords';
import { UNDECIDED } from '../requests/requestViews';
import { dropHiddenBirthdays } from '../church/visibility';
import { signOutDevices } from '../auth/sessions';

type LinkedUser = UserRow & { person: PersonRow | null; move: AccountMove | null };

/** With the move that an admin began, unless it has run out. */
const linked = (now: Date) => ({ person: true, move: { where: { expiresAt: { gt: now } } } });

function viewAccount({ id, email, personId, role, status, move }: LinkedUser): Account {
  const newEmail = move?.email ?? null;
  return {
    id,
    email,
    newEmail,
    personId,
    role,
    status: status === 'suspended' ? status : 'active',
  };
}

/** Admins first, then by address. */
export async function listAccounts({ db, clock }: Context, admin: Member): Promise<Account[]> {
  const [row] = await db.$queryRaw<{ accounts: Account[] }[]>`
    SELECT json_agg(account) AS "accounts" FROM (
      SELECT "id", u."email", m."email" AS "newEmail", "personId", "role", "status"
      FROM "User" u LEFT JOIN "AccountMove" m ON m."userId" = u."id" AND m."expiresAt" > ${clock()}
      WHERE u."churchId" = ${admin.churchId} ORDER BY "role" DESC, u."email"
    ) account`;
  return found(row).accounts;
}

export async function findUser(
  { tx, churchId, now }: ChurchWrite,
  id: string,
): Promise<LinkedUser> {
  return found(await tx.user.findFirst({ where: { id, churchId }, include: linked(now) }));
}

export function entryAbout(
  { id, email, person }: LinkedUser,
  formerPersonId?: string | null,
): Omit<LogDraft, 'action'> {
  return {
    entity: 'user',
    entityId: id,
    label: person ? `${fullName(person)} (${email})` : email,
    about: [...new Set([formerPersonId, person?.id])].filter((personId) => personId != null),
  };
}

function refuseArchived(person: PersonRow | null): void {
  if (person?.status === 'archived')
    throw new Refusal('account_person_archived', { values: { name: fullName(person) } });
}

async function refuseUnlessFree(write: ChurchWrite, personId: string): Promise<void> {
  const person = await findPerson(write, personId);
  refuseArchived(person);
  const holder = await write.tx.user.findUnique({ where: { personId } });
  if (holder) {
    const values = { name: fullName(person), email: holder.email };
    throw new Refusal('person_linked_elsewhere', { values });
  }
}

export function changeAccount(
  context: Context,
  admin: Member,
  userId: string,
  change: AccountChange,
): Promise<Account> {
  return writeAsAdmin(context, admin, async (write) => {
    const was = await findUser(write, userId);
    const changed = differences<AccountChange>(viewAccount(was), change)?.after;
    if (!changed) return { result: viewAccount(was), log: [] };

    if (changed.personId) await refuseUnlessFree(write, changed.personId);
    const user = await write.tx.user.update({
      where: { id: userId },
      data: changed,
      include: linked(write.now),
    });
    if (changed.status === 'active') refuseArchived(user.person);
    await keepAnAdmin(write);

    // Without its sessions, a lost phone stays signed out when its user is reactivated.
    if (changed.status === 'suspended') await signOutDevices(write.tx, [userId]);
    if (changed.role === 'member') await dropHiddenBirthdays(write);
    const isRelinked = 'personId' in changed;
    // What they asked for concerned a record that is no longer theirs.
    if (isRelinked)
      await write.tx.changeRequest.deleteMany({
        where: { requestedBy: userId, status: { in: UNDECIDED } },
      });

    const logged = (state: LinkedUser): LoggedValues => ({
      ...(changed.role && { role: state.role }),
      ...(changed.status && { status: state.status }),
      ...(isRelinked && { person: state.person && fullName(state.person) }),
    });
    return {
      result: viewAccount(user),
      log: [
        {
          ...entryAbout(user, was.personId),
          action: 'update',
          before: logged(was),
          after: logged(user),
        },
      ],
    };
  });
}

export function signOutEverywhere(context: Context, admin: Member, userId: string): Promise<void> {
  return writeAsAdmin(context, admin, async (write) => {
    const user = await findUser(write, userId);
    await signOutDevices(write.tx, [userId]);
    return { result: undefined, log: [{ ...entryAbout(user), action: 'sign_out' }] };
  });
}
