import {
  announcementDraft,
  announcementSchema,
  announcementsReply,
  idempotencyHeaders,
  reachQuery,
  reachReply,
} from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { announce, listAnnouncements, previewReach } from '../../services/notices/announcements';
import type { Routes } from '../routes';

export const announcementRoutes: Routes = (api, context) => {
  api.get('/announcements', { schema: { response: { 200: announcementsReply } } }, (request) =>
    listAnnouncements(context, memberOf(request)),
  );

  api.get(
    '/announcements/reach',
    { schema: { querystring: reachQuery, response: { 200: reachReply } } },
    (request) => previewReach(context, memberOf(request), request.query.groupId),
  );

  api.post(
    '/announcements',
    {
      schema: {
        headers: idempotencyHeaders,
        body: announcementDraft,
        response: { 200: announcementSchema },
      },
    },
    (request) =>
      announce(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );
};
