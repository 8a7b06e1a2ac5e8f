import { languageOf } from '../plugins/language';
import { listTimeZones } from '../services/church/timeZones';
import type { Routes } from './routes';

export const timeZoneRoutes: Routes = (route) => {
  route('GET /time-zones', (request) =>
    Promise.resolve({ timeZones: listTimeZones(languageOf(request)) }),
  );
};
