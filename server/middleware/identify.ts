/** Who is calling, and in which language. */
import type { Access } from '@tamis/shared/api/endpoint';
import { LOCALES, type Locale } from '@tamis/shared/constants/locales';
import DataLoader from 'dataloader';
import type { Request } from 'express';
import {
  authorizeUser,
  findTokenOwners,
  identifyOperator,
  type Caller,
  type Operator,
} from '../services/callers';
import type { Context } from '../services/context';

export function localeOf(request: Request): Locale {
  return (request.acceptsLanguages(...LOCALES) || 'en') as Locale;
}

export type Authenticator = (
  request: Request,
  access: Access,
  locale: Locale,
) => Promise<{ caller?: Caller; operator?: Operator }>;

export function createAuthenticator(ctx: Context): Authenticator {
  // Requests of one event loop iteration share a query. Nothing is cached, so a revoked token
  // fails on its next request.
  const tokenOwners = new DataLoader((tokens: readonly string[]) => findTokenOwners(ctx, tokens), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return async (request, access, locale) => {
    if (access === 'public') return {};
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    if (access === 'operator') return { operator: await identifyOperator(ctx, token) };
    return { caller: await authorizeUser(ctx, await tokenOwners.load(token), access, locale) };
  };
}
