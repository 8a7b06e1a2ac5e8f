import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { admitOnly, type AccessLevel } from '../plugins/access';
import { invitationOfferRoutes, ownEmailRoutes } from './accounts';
import { announcementRoutes } from './admin/announcements';
import { churchRoutes } from './admin/church';
import { csvRoutes } from './admin/csv';
import { dashboardRoutes } from './admin/dashboard';
import { familyRoutes } from './admin/families';
import { groupRoutes } from './admin/groups';
import { inboxRoutes } from './admin/inbox';
import { invitationRoutes } from './admin/invitations';
import { logRoutes } from './admin/log';
import { peopleRoutes } from './admin/people';
import { printingRoutes } from './admin/printing';
import { userRoutes } from './admin/users';
import { visibilityRoutes } from './admin/visibility';
import { applicationRoutes } from './applications';
import { changeRequestRoutes } from './changeRequests';
import { deletionRequestRoutes } from './deletionRequests';
import { deviceRoutes } from './devices';
import { followRoutes } from './follows';
import { meRoutes } from './me';
import { photoRoutes } from './photos';
import { preferenceRoutes } from './preferences';
import { signInRoutes } from './signIn';
import { socialSignInRoutes } from './socialSignIn';
import { statusRoutes } from './status';
import { syncRoutes } from './sync';
import { timeZoneRoutes } from './timeZones';
import { routeOn, type Routes } from './routes';

/** Who may call what. A route is guarded by where it is listed, not by its own code. */
const scopes: { access: AccessLevel | 'anyone'; routes: Routes[] }[] = [
  { access: 'anyone', routes: [statusRoutes, timeZoneRoutes, signInRoutes, socialSignInRoutes] },
  {
    access: 'signedIn',
    routes: [meRoutes, applicationRoutes, deletionRequestRoutes, invitationOfferRoutes],
  },
  {
    access: 'members',
    routes: [
      syncRoutes,
      preferenceRoutes,
      ownEmailRoutes,
      changeRequestRoutes,
      photoRoutes,
      followRoutes,
      deviceRoutes,
    ],
  },
  {
    access: 'admins',
    routes: [
      inboxRoutes,
      peopleRoutes,
      familyRoutes,
      groupRoutes,
      userRoutes,
      invitationRoutes,
      visibilityRoutes,
      churchRoutes,
      dashboardRoutes,
      logRoutes,
      announcementRoutes,
      csvRoutes,
      printingRoutes,
    ],
  },
];

export async function registerRoutes(app: FastifyInstance, context: Context): Promise<void> {
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  for (const { access, routes } of scopes) {
    await app.register((scope, _options, done) => {
      scope.addHook('onRequest', (_request, reply, next) => {
        reply.header('cache-control', 'no-store');
        next();
      });
      if (access !== 'anyone') scope.addHook('onRequest', admitOnly(access, context));
      const route = routeOn(scope, access === 'anyone' ? { security: [] } : {});
      for (const declare of routes) declare(route, context);
      done();
    });
  }
}
