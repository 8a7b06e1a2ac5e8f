import type { Approval, Decision } from '@church-directory/core';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import type { Member } from '../../auth/caller';
import { writeAsAdmin, type Logged } from '../../write/churchWrite';
import { findApplication } from './application';
import { findChangeRequest } from './changeRequest';
import { findDeletionRequest } from './deletionRequest';
import type { Undecided } from './undecided';

/** The request is read under the church's lock, so of two admins the second finds it decided. */
function decide<Outcome>(
  context: Context,
  admin: Member,
  id: string,
  decision: (request: Undecided) => Promise<Logged<Outcome>>,
): Promise<Outcome> {
  return writeAsAdmin(context, admin, async (write) => {
    for (const find of [findApplication, findChangeRequest, findDeletionRequest]) {
      const request = await find({ ...write, adminId: admin.id }, id);
      if (request) return decision(request);
    }
    throw new Refusal('not_found');
  });
}

export async function approveRequest(
  context: Context,
  admin: Member,
  id: string,
  approval: Approval,
): Promise<Decision> {
  const outcome = await decide(context, admin, id, (request) => request.approve(approval));
  // Refused only now, since a refusal within the write would take the mark back.
  if (outcome === 'stale') throw new Refusal('stale');
  return { id, ...outcome };
}

export async function rejectRequest(
  context: Context,
  admin: Member,
  id: string,
  reason: string,
): Promise<Decision> {
  return { id, status: await decide(context, admin, id, (request) => request.reject(reason)) };
}
