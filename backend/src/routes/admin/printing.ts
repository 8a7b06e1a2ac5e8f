import { memberOf } from '../../plugins/access';
import { languageOf } from '../../plugins/language';
import { joinLinkOf, joinNotice } from '../../services/printing/joinNotice';
import { paperDirectory } from '../../services/printing/paperDirectory';
import type { Routes } from '../routes';

export const printingRoutes: Routes = (route, context) => {
  route(
    'GET /admin/paper-directory',
    async (request) => ({
      html: await paperDirectory(context, memberOf(request), request.query, languageOf(request)),
    }),
    { exposeHeadRoute: false },
  );

  route('GET /admin/join-link', (request) => joinLinkOf(context, memberOf(request)));

  route('GET /admin/join-notice', (request) => ({
    html: joinNotice(context, memberOf(request), request.query.paper, languageOf(request)),
  }));
};
