/** The life of a sign-in: opened, refreshed, ended. */
import type { Tokens } from '@tamis/shared/api/signIn';
import { later } from '@tamis/shared/utils/time';
import type { Db } from '../../database/connection';
import {
  deleteSession,
  deleteSessionsOf,
  findActiveSessionIds,
  insertAccessToken,
  insertSession,
  lockSession,
  saveRefreshToken,
  type Session,
} from '../../database/queries/sessions';
import { signal } from '../../database/queries/signals';
import {
  ACCESS_TOKEN_LIFE,
  familyOf,
  firstRefreshToken,
  judgeRefreshToken,
  REFRESH_TOKEN_LIFE,
  successorOf,
} from '../../rules/refreshTokens';
import { Refusal } from '../../rules/refusal';
import { hashSecret, newSecret } from '../../rules/secrets';
import type { Context } from '../context';

async function issueAccessToken(tx: Db, sessionId: string, now: Date): Promise<string> {
  const token = newSecret();
  await insertAccessToken(tx, sessionId, hashSecret(token), later(now, ACCESS_TOKEN_LIFE));
  return token;
}

function keepRefreshToken(tx: Db, sessionId: string, token: string, now: Date): Promise<void> {
  return saveRefreshToken(tx, sessionId, {
    familyHash: hashSecret(familyOf(token)),
    hash: hashSecret(token),
    issuedAt: now,
    expiresAt: later(now, REFRESH_TOKEN_LIFE),
  });
}

async function endSession(tx: Db, { sessionId, userId }: Session): Promise<void> {
  await deleteSession(tx, sessionId);
  await signal(tx, [{ type: 'disconnect', userId, sessionId }]);
}

export async function openSession(tx: Db, userId: string, now: Date): Promise<Tokens> {
  const { sessionId } = await insertSession(tx, userId, now);
  const refreshToken = firstRefreshToken();
  await keepRefreshToken(tx, sessionId, refreshToken, now);
  return { accessToken: await issueAccessToken(tx, sessionId, now), refreshToken };
}

export async function refreshSession(ctx: Context, token: string): Promise<Tokens> {
  const { secretKey } = ctx.config;
  const tokens = await ctx.db.transaction(async (tx) => {
    const session = await lockSession(tx, hashSecret(familyOf(token)));
    if (!session) return undefined;

    const now = ctx.clock.now();
    const verdict = judgeRefreshToken(token, session, secretKey, now);
    if (verdict === 'refused') {
      await endSession(tx, session);
      return undefined;
    }
    const refreshToken = successorOf(token, secretKey);
    if (verdict === 'current') await keepRefreshToken(tx, session.sessionId, refreshToken, now);
    return { accessToken: await issueAccessToken(tx, session.sessionId, now), refreshToken };
  });
  // Thrown inside the transaction, it would undo the end of the sign-in.
  if (!tokens) throw new Refusal('unauthenticated');
  return tokens;
}

export function signOut(ctx: Context, refreshToken: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const session = await lockSession(tx, hashSecret(familyOf(refreshToken)));
    if (session) await endSession(tx, session);
  });
}

/** Signs a user out of every device, and closes their sockets. */
export async function endSessions(tx: Db, userId: string): Promise<void> {
  await deleteSessionsOf(tx, userId);
  await signal(tx, [{ type: 'disconnect', userId }]);
}

/** Returns the `sessionIds` that still exist and whose user is neither suspended nor deleted. */
export function filterActiveSessions(
  ctx: Context,
  sessionIds: readonly string[],
): Promise<Set<string>> {
  return findActiveSessionIds(ctx.db, sessionIds);
}
