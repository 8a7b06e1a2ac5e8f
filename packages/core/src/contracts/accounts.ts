import { z } from 'zod';
import { mailHoldUp } from './announcements';
import type { Endpoints } from './endpoint';
import { idField } from './fields';
import { codeAnswer, codeRequest } from './signIn';

export const INVITATIONS_PER_CALL = 10_000;

/** How far a listed person is on the way to an account. */
export const joiningState = z.enum([
  'joined',
  'invited',
  'mail_waiting',
  'mail_failed',
  'not_invited',
  'no_email',
  'child',
  /** Someone else of the church signs in with their address. */
  'email_taken',
]);
export type JoiningState = z.infer<typeof joiningState>;

export function canBeInvited(state: JoiningState): boolean {
  return state === 'not_invited' || state === 'mail_failed';
}

export const invitationsReply = z.object({
  /** Everyone who is not archived. */
  people: z.array(z.object({ personId: z.string(), state: joiningState })),
  mailIsSetUp: z.boolean(),
  mailHoldUp: mailHoldUp.nullable(),
});
export type InvitationsReply = z.infer<typeof invitationsReply>;

/** Someone whom the caller's address is invited to be. */
export const invitationOffer = z.object({
  personId: z.string(),
  name: z.string(),
  churchName: z.string(),
});
export type InvitationOffer = z.infer<typeof invitationOffer>;

/** The ways into an account besides an application: an invitation, and a change of address. */
export const accountEndpoints = {
  'GET /admin/invitations': { reply: invitationsReply },
  'POST /admin/invitations': {
    body: z.strictObject({ personIds: z.array(idField).max(INVITATIONS_PER_CALL) }),
    reply: z.object({ invited: z.number(), skipped: z.number() }),
  },
  'DELETE /admin/invitations/:personId': {},
  'GET /invitations': { reply: z.object({ offers: z.array(invitationOffer) }) },
  'POST /invitations/:personId/accept': {},
  'PUT /me/email': { body: codeAnswer },
  'PUT /admin/users/:id/new-email': { body: codeRequest.strict() },
  'DELETE /admin/users/:id/new-email': {},
} satisfies Endpoints;
