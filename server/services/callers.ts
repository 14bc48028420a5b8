/** Identifies a caller from their token alone, and applies a route's access rule. */
import type { Access } from '@tamis/shared/api/endpoint';
import { HOUR } from '@tamis/shared/constants/durations';
import type { Locale } from '@tamis/shared/constants/locales';
import {
  findCallers,
  findOperator,
  markActive,
  type CallerRow,
  type Operator,
} from '../database/queries/callers';
import { Refusal } from '../rules/refusal';
import { hashSecret } from '../rules/secrets';
import type { Context } from './context';

export type { Operator };

/** A signed-in user, with the language of their request. */
export interface Caller extends CallerRow {
  locale: Locale;
}

export type UserAccess = Exclude<Access, 'public' | 'operator'>;

/** One result per element of `tokens`: undefined for an unknown or expired token. */
export function findTokenOwners(
  ctx: Context,
  tokens: readonly string[],
): Promise<(CallerRow | undefined)[]> {
  return findCallers(ctx.db, tokens.map(hashSecret), ctx.clock.now());
}

/** Throws a `Refusal` unless `caller` satisfies `access`. Also records that they are active. */
export async function authorizeUser(
  ctx: Context,
  caller: CallerRow | undefined,
  access: UserAccess,
  locale: Locale,
): Promise<Caller> {
  const now = ctx.clock.now();
  if (!caller) throw new Refusal('unauthenticated');
  if (access !== 'account') {
    if (caller.suspended) throw new Refusal('account_suspended');
    if (access !== 'member' && !caller.onboarded) throw new Refusal('onboarding_incomplete');
  }
  if (now.getTime() - caller.lastActiveAt.getTime() >= HOUR)
    await markActive(ctx.db, caller.id, now);
  return { ...caller, locale };
}

export async function identifyUser(
  ctx: Context,
  token: string,
  access: UserAccess,
  locale: Locale,
): Promise<Caller> {
  const [caller] = await findTokenOwners(ctx, [token]);
  return authorizeUser(ctx, caller, access, locale);
}

export async function identifyOperator(ctx: Context, token: string): Promise<Operator> {
  const operator = await findOperator(ctx.db, hashSecret(token));
  if (!operator) throw new Refusal('unauthenticated');
  return operator;
}
