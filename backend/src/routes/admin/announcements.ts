import { memberOf } from '../../plugins/access';
import { announce, listAnnouncements, previewReach } from '../../services/notices/announcements';
import type { Routes } from '../routes';

export const announcementRoutes: Routes = (route, context) => {
  route('GET /admin/announcements', (request) => listAnnouncements(context, memberOf(request)));

  route('GET /admin/announcements/reach', (request) =>
    previewReach(context, memberOf(request), request.query.groupId),
  );

  route('POST /admin/announcements', (request) =>
    announce(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );
};
