import { readCsvForm } from '../../plugins/forms';
import { memberOf } from '../../plugins/access';
import { languageOf } from '../../plugins/language';
import { commitImport } from '../../services/csv/commit';
import { exportPeople } from '../../services/csv/export';
import { previewImport } from '../../services/csv/preview';
import { uncheckedReply, type Routes } from '../routes';

export const csvRoutes: Routes = (route, context) => {
  route(
    'POST /admin/import/preview',
    (request) => previewImport(context, memberOf(request), request.body, languageOf(request)),
    { preValidation: readCsvForm, ...uncheckedReply },
  );

  route('POST /admin/import/commit', (request) =>
    commitImport(context, memberOf(request), request.body),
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
