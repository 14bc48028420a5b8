/** Routes about the server itself. */
import type { systemApi } from '@tamis/shared/api/system';
import { legalPage } from '../pages/legal';
import { checkHealth } from '../services/health';
import type { Handlers } from './handler';
import { openApiDocument } from './openApi';

export const systemRoutes: Handlers<typeof systemApi> = {
  'GET /health': ({ ctx }) => checkHealth(ctx),
  'GET /openapi.json': () => ({ content: openApiDocument() }),
  'GET /legal/:page': async ({ ctx, params, query, locale }) => ({
    content: await legalPage(ctx.config.company, params.page, query.lang ?? locale),
  }),
};
