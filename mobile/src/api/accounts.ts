import type { CodeAnswer, InvitationOffer, InvitationsReply } from '@church-directory/core';
import { call } from './client';

export function fetchInvitations(): Promise<InvitationsReply> {
  return call('GET /admin/invitations');
}

/** Answers how many were invited. */
export async function invite(personIds: string[]): Promise<number> {
  return (await call('POST /admin/invitations', { body: { personIds } })).invited;
}

export function withdrawInvitation(personId: string): Promise<void> {
  return call('DELETE /admin/invitations/:personId', { ids: { personId } });
}

export async function fetchOffers(): Promise<InvitationOffer[]> {
  return (await call('GET /invitations')).offers;
}

export function acceptInvitation(personId: string): Promise<void> {
  return call('POST /invitations/:personId/accept', { ids: { personId } });
}

export function moveOwnAccount(answer: CodeAnswer): Promise<void> {
  return call('PUT /me/email', { body: answer });
}

export function beginMove(id: string, email: string): Promise<void> {
  return call('PUT /admin/users/:id/new-email', { ids: { id }, body: { email } });
}

export function cancelMove(id: string): Promise<void> {
  return call('DELETE /admin/users/:id/new-email', { ids: { id } });
}
