/** Signing in as an Apple or Google account, and letting go of one. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { signedIn } from '@tamis/shared/api/signIn';
import type { Locale } from '@tamis/shared/constants/locales';
import type { Provider } from '@tamis/shared/constants/signIn';
import type { Db } from '../../database/connection';
import {
  deleteIdentitiesOf,
  lockIdentity,
  saveIdentity,
  takeGrant,
} from '../../database/queries/identities';
import { enqueue, type Job } from '../../database/queries/queue';
import { findOrCreateUser } from '../../database/queries/users';
import type { Identity } from '../../ports/signIn';
import { Refusal } from '../../rules/refusal';
import { unseal } from '../../rules/sealing';
import type { Context } from '../context';
import { readMe } from '../profile/me';
import { identityProvider } from './methods';
import { openSession } from './sessions';

async function verify(ctx: Context, provider: Provider, idToken: string): Promise<Identity> {
  const identity = await identityProvider(ctx, provider)
    .verify(idToken)
    .catch((error: unknown) => {
      ctx.log.error({ err: error, provider }, 'identity provider keys not read');
      throw new Refusal('identity_provider_down');
    });
  if (!identity) throw new Refusal('identity_not_proven');
  return identity;
}

export async function signInWithIdToken(
  ctx: Context,
  provider: Provider,
  idToken: string,
  locale: Locale,
): Promise<Held<typeof signedIn>> {
  const { subject, nonce, email } = await verify(ctx, provider, idToken);
  const opened = await ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now();
    const grant = await takeGrant(tx, nonce, now);
    if (!grant) throw new Refusal('identity_not_proven');

    const known = await lockIdentity(tx, provider, subject);
    const userId = known?.userId ?? (await findOrCreateUser(tx, { email }, locale, now));
    await saveIdentity(tx, { ...grant, provider, subject, userId, linkedAt: now });
    return { userId, tokens: await openSession(tx, userId, now) };
  });
  return { ...opened.tokens, user: await readMe(ctx, opened.userId) };
}

export async function eraseIdentities(tx: Db, userId: string): Promise<void> {
  const identities = await deleteIdentitiesOf(tx, userId);
  const revocations = identities
    .filter(({ sealedRefreshToken }) => sealedRefreshToken)
    .map((payload): Job => ({ task: 'revokeIdentity', payload }));
  await enqueue(tx, revocations);
}

export async function revokeIdentity(
  ctx: Context,
  { provider, sealedRefreshToken }: { provider: Provider; sealedRefreshToken: string },
): Promise<void> {
  const refreshToken = await unseal(sealedRefreshToken, ctx.config.secretKey);
  await identityProvider(ctx, provider).revoke?.(refreshToken);
}
