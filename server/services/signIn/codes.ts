/** Signing in with a code. Known and unknown addresses are treated alike, so neither shows. */
import { timingSafeEqual } from 'node:crypto';
import type { Held } from '@tamis/shared/api/endpoint';
import type { signedIn } from '@tamis/shared/api/signIn';
import type { Locale } from '@tamis/shared/constants/locales';
import { later } from '@tamis/shared/utils/time';
import type { Db } from '../../database/connection';
import {
  insertCode,
  listEarlierCodes,
  lockAsker,
  lockLatestCode,
  markCodeUnsent,
  setTriesLeft,
} from '../../database/queries/signInCodes';
import { findOrCreateUser } from '../../database/queries/users';
import { Refusal } from '../../rules/refusal';
import { keyedHash } from '../../rules/sealing';
import {
  CODE_LIFE,
  CODE_TRIES,
  LOOK_BACK,
  networkOf,
  newCode,
  waitForNextCode,
} from '../../rules/signInCodes';
import { wordWait } from '../../texts/signIn';
import type { Context } from '../context';
import { readMe } from '../profile/me';
import type { Recipient } from './recipients';
import { openSession } from './sessions';

function hashesOf(
  { config }: Context,
  address: string,
  code: string,
): { addressHash: Buffer; codeHash: Buffer } {
  return {
    addressHash: keyedHash('address', address, config.secretKey),
    codeHash: keyedHash('code', code + address, config.secretKey),
  };
}

export async function sendCode(
  ctx: Context,
  recipient: Recipient,
  locale: Locale,
  ip = '',
): Promise<void> {
  const code = newCode();
  const { addressHash, codeHash } = hashesOf(ctx, recipient.address, code);
  const networkHash = keyedHash('network', networkOf(ip), ctx.config.secretKey);
  const asker = { addressHash, networkHash };

  const { id } = await ctx.db.transaction(async (tx) => {
    await lockAsker(tx, asker);
    const now = ctx.clock.now();
    const earlier = await listEarlierCodes(tx, asker, later(now, -LOOK_BACK.network));
    const wait = waitForNextCode(earlier, now);
    if (wait > 0) throw new Refusal('too_many_codes', { when: wordWait(wait, locale) });
    const keptUntil = later(now, LOOK_BACK.address);
    return insertCode(tx, { ...asker, codeHash, triesLeft: CODE_TRIES, sentAt: now, keptUntil });
  });

  // Not queued: the player is waiting, and should know at once if nothing is coming.
  const outcome = await recipient.deliver(code, locale).catch((error: unknown) => {
    ctx.log.error({ err: error }, 'sign-in code not sent');
  });
  if (outcome === 'sent') return;
  await markCodeUnsent(ctx.db, id);
  throw new Refusal(outcome === 'undeliverable' ? 'address_undeliverable' : 'code_not_sent');
}

/** Gives its refusal rather than throwing it, so that a wrong try is still committed. */
async function spendTry(
  ctx: Context,
  tx: Db,
  address: string,
  code: string,
): Promise<Refusal | undefined> {
  const { addressHash, codeHash } = hashesOf(ctx, address, code);
  const latest = await lockLatestCode(tx, addressHash);
  if (!latest?.triesLeft || ctx.clock.now() >= later(latest.sentAt, CODE_LIFE))
    return new Refusal('code_expired', {}, 'code');

  const right = timingSafeEqual(codeHash, latest.codeHash);
  const triesLeft = right ? 0 : latest.triesLeft - 1;
  await setTriesLeft(tx, latest.id, triesLeft);
  return right ? undefined : new Refusal(triesLeft ? 'wrong_code' : 'code_tries_used', {}, 'code');
}

export async function signInWithCode(
  ctx: Context,
  { address, contact }: Recipient,
  code: string,
  locale: Locale,
): Promise<Held<typeof signedIn>> {
  const outcome = await ctx.db.transaction(async (tx) => {
    const refusal = await spendTry(ctx, tx, address, code);
    if (refusal) return refusal;
    const now = ctx.clock.now();
    const userId = await findOrCreateUser(tx, contact, locale, now);
    return { userId, tokens: await openSession(tx, userId, now) };
  });
  if (outcome instanceof Refusal) throw outcome;
  return { ...outcome.tokens, user: await readMe(ctx, outcome.userId) };
}
