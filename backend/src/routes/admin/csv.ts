import { readCsvForm } from '../../plugins/forms';
import { memberOf } from '../../plugins/access';
import { languageOf } from '../../plugins/language';
import { commitImport } from '../../services/csv/commit';
import { exportPeople } from '../../services/csv/export';
import { findLatestImport } from '../../services/csv/journal';
import { previewImport } from '../../services/csv/preview';
import { undoImport } from '../../services/csv/undo';
import { uncheckedReply, type Routes } from '../routes';

export const csvRoutes: Routes = (route, context) => {
  route(
    'POST /admin/import/preview',
    (request) => previewImport(context, memberOf(request), request.body, languageOf(request)),
    { preValidation: readCsvForm, ...uncheckedReply },
  );

  route('POST /admin/import/commit', (request) =>
    commitImport(context, memberOf(request), request.body, request.headers['idempotency-key']),
  );

  route('GET /admin/import/latest', async (request) => ({
    latest: await findLatestImport(context.db, memberOf(request)),
  }));

  route('POST /admin/import/undo', (request) =>
    undoImport(context, memberOf(request), request.body.id, request.headers['idempotency-key']),
  );

  route(
    'GET /admin/export.csv',
    async (request, reply) => {
      const { csv, date } = await exportPeople(context, memberOf(request));
      reply.header('content-disposition', `attachment; filename="directory-${date}.csv"`);
      return csv;
    },
    { exposeHeadRoute: false },
  );
};
