import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const statusEndpoints = {
  'GET /health': { reply: z.object({ status: z.literal('ok') }) },
} satisfies Endpoints;
