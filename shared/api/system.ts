/** The server about itself. */
import { z } from 'zod';
import { LEGAL_PAGES } from '../constants/legalPages';
import { LOCALES } from '../constants/locales';
import type { Endpoints } from './endpoint';

export const systemApi = {
  'GET /health': {
    summary: 'Answers once the server and its database are ready',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  'GET /openapi.json': {
    summary: 'This contract, as OpenAPI',
    access: 'public',
    document: 'application/json',
  },
  'GET /legal/:page': {
    summary: 'The terms, the privacy policy, support, or how to delete an account',
    access: 'public',
    params: z.object({ page: z.enum(LEGAL_PAGES) }),
    query: z.object({ lang: z.enum(LOCALES).optional() }),
    document: 'text/html',
  },
} as const satisfies Endpoints;
