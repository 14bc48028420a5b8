/** Routes about the server itself. */
import type { systemApi } from '@tamis/shared/api/system';
import { checkHealth } from '../services/health';
import type { Handlers } from './handler';

export const systemRoutes: Handlers<typeof systemApi> = {
  'GET /health': ({ ctx }) => checkHealth(ctx),
};
