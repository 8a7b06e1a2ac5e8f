import { checkHealth } from '../services/health';
import type { Routes } from './routes';

export const statusRoutes: Routes = (route, context) => {
  route('GET /health', () => checkHealth(context));
};
