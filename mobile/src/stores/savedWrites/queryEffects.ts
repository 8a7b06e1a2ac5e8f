import {
  canBeInvited,
  type Account,
  type AnnouncementsReply,
  type ChangeRequest,
  type Church,
  type FieldVisibility,
  type Inbox,
  type InvitationsReply,
  type Me,
} from '@church-directory/core';
import { withChange, withoutRow, withRow, type Effects } from './effects';

const saveChurch = (me: Me, { reply }: { reply: Church }): Me => ({ ...me, church: reply });
const saveRequest = (me: Me, { reply }: { reply: ChangeRequest }): Me =>
  reply.decidedAt ? me : { ...me, pendingRequest: reply };

export const meEffects: Effects<Me> = {
  'PATCH /me': (me, { reply }) => ({ ...me, user: { ...me.user, ...reply } }),
  'PUT /privacy/:personId': (me, { ids, body }) => ({
    ...me,
    person: me.person?.id === ids.personId ? { ...me.person, ...body } : me.person,
  }),
  'POST /change-requests': saveRequest,
  'POST /photos': saveRequest,
  'DELETE /change-requests/:id': (me) => ({ ...me, pendingRequest: null }),
  'POST /deletion-requests': (me, { reply }) => ({ ...me, deletionRequest: reply }),
  'DELETE /deletion-requests': (me) => ({ ...me, deletionRequest: null }),
  'POST /applications': (me, { reply }) => ({ ...me, application: { ...reply, churchName: '' } }),
  'PUT /me/email': (me, { body: { email } }) => ({ ...me, user: { ...me.user, email } }),
  'PATCH /admin/church': saveChurch,
  'POST /admin/church/join-code': saveChurch,
};

const takeOut = (inbox: Inbox, { ids }: { ids: { id: string } }): Inbox => ({
  applications: withoutRow(inbox.applications, ids.id),
  changeRequests: withoutRow(inbox.changeRequests, ids.id),
  deletionRequests: withoutRow(inbox.deletionRequests, ids.id),
});

export const inboxEffects: Effects<Inbox> = {
  'POST /admin/requests/:id/approve': takeOut,
  'POST /admin/requests/:id/reject': takeOut,
};

export const accountEffects: Effects<Account[]> = {
  'PATCH /admin/users/:id': (accounts, { reply }) => withRow(accounts, reply),
  'PUT /admin/users/:id/new-email': (accounts, { ids, body }) =>
    withChange(accounts, ids.id, { newEmail: body.email }),
  'DELETE /admin/users/:id/new-email': (accounts, { ids }) =>
    withChange(accounts, ids.id, { newEmail: null }),
};

export const invitationEffects: Effects<InvitationsReply> = {
  'POST /admin/invitations': (list, { body }) => {
    const invited = new Set(body.personIds);
    const people = list.people.map((row): typeof row =>
      invited.has(row.personId) && canBeInvited(row.state)
        ? { ...row, state: 'mail_waiting' }
        : row,
    );
    return { ...list, people };
  },
  'DELETE /admin/invitations/:personId': (list, { ids }) => ({
    ...list,
    people: list.people.map((row) =>
      row.personId === ids.personId ? { ...row, state: 'not_invited' } : row,
    ),
  }),
};

export const visibilityEffects: Effects<FieldVisibility[]> = {
  'PUT /admin/visibility': (cells, { reply }) =>
    cells.map((cell) => (cell.field === reply.field && cell.role === reply.role ? reply : cell)),
};

export const announcementEffects: Effects<AnnouncementsReply> = {
  'POST /admin/announcements': (past, { reply }) => ({
    ...past,
    announcements: [reply, ...withoutRow(past.announcements, reply.id)],
  }),
};
