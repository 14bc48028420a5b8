/** Who is calling, and in which language. */
import type { Access } from '@tamis/shared/api/endpoint';
import { LOCALES, type Locale } from '@tamis/shared/constants/locales';
import type { Request } from 'express';
import { identifyOperator, identifyUser, type Caller, type Operator } from '../services/callers';
import type { Context } from '../services/context';

export function localeOf(request: Request): Locale {
  return (request.acceptsLanguages(...LOCALES) || 'en') as Locale;
}

export async function identify(
  ctx: Context,
  request: Request,
  access: Access,
  locale: Locale,
): Promise<{ caller?: Caller; operator?: Operator }> {
  if (access === 'public') return {};
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
  return access === 'operator'
    ? { operator: await identifyOperator(ctx, token) }
    : { caller: await identifyUser(ctx, token, access, locale) };
}
