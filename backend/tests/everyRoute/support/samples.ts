import { formWith } from './furnishedChurch';

/** They need no sign-in, and hold nothing of a church. The last serves the web build, if there is one. */
export const publicRoutes = [
  'GET /health',
  'GET /openapi.json',
  'GET /time-zones',
  'GET /auth/options',
  'POST /auth/setup',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'GET /auth/social',
  'GET /auth/social/return',
  'POST /auth/social',
  'GET /*',
];

/** About the caller's own account, so open to applicants too. */
export const accountRoutes = [
  'GET /invitations',
  'POST /invitations/:personId/accept',
  'GET /me',
  'POST /applications',
  'POST /deletion-requests',
  'DELETE /deletion-requests',
];

const bare = () => ({});
const on =
  (...names) =>
  (ids) => ({ params: names.map((name) => ids[name]) });
const sending =
  (body, target = bare) =>
  (ids) => ({ ...target(ids), body });
const photoFor = (target) => (ids) => ({ ...target(ids), body: formWith('photo') });
const requests = ['application', 'changeRequest', 'deletionRequest'];

/**
 * By route, requests that succeed for whoever the route is for, and that change something if it
 * writes. Each is a function of a furnished church's `ids` and `joinCode`. Between them, a route's
 * samples should use every id that it accepts.
 */
export const samples = {
  'GET /me': bare,
  'PATCH /me': sending({ language: 'es' }),
  'POST /applications': (_ids, joinCode) => ({
    body: { joinCode, name: 'Di Fox', phone: '5550100' },
  }),
  'POST /deletion-requests': bare,
  'DELETE /deletion-requests': bare,
  'GET /invitations': bare,
  // A repeat, by the member who has accepted it.
  'POST /invitations/:personId/accept': on('ownPerson'),
  'PUT /me/email': () => ({ body: { email: 'new@example.org', code: '000000' }, status: 400 }),
  'GET /sync': bare,
  'POST /change-requests': sending({ changes: { phone: '5550199' }, baseVersion: 1 }),
  // Another member's, so not theirs to withdraw.
  'DELETE /change-requests/:id': (ids) => ({ params: [ids.changeRequest], status: 404 }),
  'GET /privacy/:personId': on('ownPerson'),
  'PUT /privacy/:personId': sending({ privateFields: ['phone'], unlisted: true }, on('ownPerson')),
  'POST /photos': photoFor(bare),
  'GET /photos/:id': on('photo'),
  'PUT /follows/:personId': on('person'),
  'DELETE /follows/:personId': on('relative'),
  'POST /devices': sending({ token: 'installation-0001', platform: 'android' }),

  'GET /admin/inbox': bare,
  'POST /admin/requests/:id/approve': [
    ...requests.map((kind) => on(kind)),
    (ids) => ({ params: [ids.application], body: { personId: ids.loner } }),
    // Refused, but only after it is marked as stale.
    (ids) => ({ params: [ids.staleRequest], status: 409 }),
  ],
  'POST /admin/requests/:id/reject': requests.map((kind) => sending({ reason: 'No' }, on(kind))),

  'POST /admin/people': (ids) => ({
    body: { firstName: 'Di', lastName: 'Fox', familyId: ids.family },
  }),
  'PATCH /admin/people/:id': (ids) => ({
    params: [ids.loner],
    body: { version: 1, familyId: ids.family },
  }),
  'DELETE /admin/people/:id': on('person'),
  'POST /admin/people/:id/archive': on('person'),
  'POST /admin/people/:id/restore': on('archived'),
  'PUT /admin/people/:id/relations/:personId': [
    sending({ kind: 'sibling' }, on('person', 'loner')),
    sending({ kind: 'other' }, on('person', 'relative')),
  ],
  'DELETE /admin/people/:id/relations/:personId': on('person', 'relative'),
  'POST /admin/people/:id/milestones': sending(
    { label: 'Elder', date: '2021-05-02' },
    on('person'),
  ),
  'PUT /admin/people/:id/milestones/:milestoneId': sending(
    { label: 'Deacon', date: '2020-05-03' },
    on('person', 'milestone'),
  ),
  'DELETE /admin/people/:id/milestones/:milestoneId': on('person', 'milestone'),
  'PUT /admin/people/:id/photo': photoFor(on('person')),
  'DELETE /admin/people/:id/photo': on('person'),

  'POST /admin/families': (ids) => ({ body: { name: 'Fox', personId: ids.loner } }),
  'PATCH /admin/families/:id': sending({ name: 'Fox' }, on('family')),
  'DELETE /admin/families/:id': on('family'),
  'PUT /admin/families/:id/members/:personId': on('family', 'loner'),
  'DELETE /admin/families/:id/members/:personId': on('family', 'person'),
  'PUT /admin/families/:id/photo': photoFor(on('family')),
  'DELETE /admin/families/:id/photo': on('family'),

  'POST /admin/groups': sending({ name: 'Choir', type: 'ministry', description: 'Thursdays' }),
  'PATCH /admin/groups/:id': sending({ type: 'committee' }, on('group')),
  'DELETE /admin/groups/:id': on('group'),
  'PUT /admin/groups/:id/members/:personId': [
    on('group', 'loner'),
    sending({ isLeader: true }, on('group', 'person')),
  ],
  'DELETE /admin/groups/:id/members/:personId': on('group', 'person'),

  'GET /admin/users': bare,
  'PATCH /admin/users/:id': (ids) => ({
    params: [ids.user],
    body: { role: 'admin', status: 'suspended', personId: ids.loner },
  }),
  'DELETE /admin/users/:id/sessions': on('user'),
  'PUT /admin/users/:id/new-email': sending({ email: 'new@example.org' }, on('user')),
  'DELETE /admin/users/:id/new-email': on('user'),
  'GET /admin/invitations': bare,
  'POST /admin/invitations': (ids) => ({ body: { personIds: [ids.uninvited] } }),
  'DELETE /admin/invitations/:personId': on('invited'),
  'GET /admin/visibility': bare,
  'PUT /admin/visibility': sending({ field: 'birthday', role: 'member', visible: false }),
  'PATCH /admin/church': sending({ name: 'St Brigid', timeZone: 'Europe/Dublin' }),
  'POST /admin/church/join-code': bare,
  'GET /admin/dashboard': bare,
  'GET /admin/log': [bare, (ids) => ({ query: { userId: ids.user } })],

  'GET /admin/announcements': bare,
  'GET /admin/announcements/reach': (ids) => ({ query: { groupId: ids.group } }),
  'POST /admin/announcements': (ids) => ({
    body: { title: 'Picnic', body: 'Bring a chair', groupId: ids.group },
  }),

  'POST /admin/import/preview': () => ({ body: formWith('file', 'First name,Last name\nDi,Fox') }),
  'POST /admin/import/commit': (ids) => ({ body: { id: ids.preview } }),
  'GET /admin/import/latest': bare,
  'POST /admin/import/undo': (ids) => ({ body: { id: ids.imported } }),
  'GET /admin/export.csv': bare,
  'GET /admin/paper-directory': [bare, (ids) => ({ query: { groupId: ids.group } })],
  'GET /admin/join-link': bare,
  'GET /admin/join-notice': bare,
};
