import { z } from 'zod';
import { checkHealth } from '../services/health';
import type { Routes } from './routes';

export const statusRoutes: Routes = (api, context) => {
  api.get(
    '/health',
    { schema: { security: [], response: { 200: z.object({ status: z.literal('ok') }) } } },
    () => checkHealth(context),
  );
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
};
