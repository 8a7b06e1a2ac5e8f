import type {
  Account,
  AnnouncementsReply,
  ChangeRequest,
  Church,
  FieldVisibility,
  Inbox,
  Me,
} from '@church-directory/core';
import { withChange, withoutRow, withRow, type Effects } from './effects';

const saveChurch = (me: Me, { reply }: { reply: Church }): Me => ({ ...me, church: reply });
const saveRequest = (me: Me, { reply }: { reply: ChangeRequest }): Me =>
  reply.decidedAt ? me : { ...me, pendingRequest: reply };

export const meEffects: Effects<Me> = {
  'PATCH /me': (me, { reply }) => ({ ...me, user: { ...me.user, ...reply } }),
  'PUT /privacy/:personId': (me, { ids, reply }) => ({
    ...me,
    person: me.person?.id === ids.personId ? { ...me.person, ...reply } : me.person,
    children: withChange(me.children, ids.personId, reply),
  }),
  'POST /change-requests': saveRequest,
  'POST /photos': saveRequest,
  'DELETE /change-requests/:id': (me) => ({ ...me, pendingRequest: null }),
  'DELETE /deletion-requests': (me) => ({ ...me, deletionRequest: null }),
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
