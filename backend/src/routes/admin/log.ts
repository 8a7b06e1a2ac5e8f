import { logQuery, logReply } from '@church-directory/core';
import { memberOf } from '../../plugins/access';
import { readLog } from '../../services/church/actionLog';
import type { Routes } from '../routes';

export const logRoutes: Routes = (api, context) => {
  api.get('/log', { schema: { querystring: logQuery, response: { 200: logReply } } }, (request) =>
    readLog(context, memberOf(request), request.query),
  );
};
