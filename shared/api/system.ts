/** The server about itself. */
import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const systemApi = {
  'GET /health': {
    summary: 'Answers once the server and its database are ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Endpoints;
