/** A refresh token is `family.secret`. The family lasts for the sign-in, and the secret rotates. */
import { DAY, MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { keyedHash } from './sealing';
import { hashSecret, newSecret } from './secrets';

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;
export const REFRESH_TOKEN_LIFE = 60 * DAY;
const LOST_REPLY_GRACE = MINUTE;

export interface StoredRefreshToken {
  hash: Buffer;
  issuedAt: Date;
  expiresAt: Date;
}

export function firstRefreshToken(): string {
  return `${newSecret()}.${newSecret()}`;
}

export function familyOf(token: string): string {
  return token.replace(/\..*/s, '');
}

/** Always the same for one token, so a repeated request cannot fork a sign-in. */
export function successorOf(token: string, key: Buffer): string {
  return `${familyOf(token)}.${keyedHash('refresh', token, key).toString('base64url')}`;
}

/** `repeated` is the token just replaced, from a caller whose reply may have been lost. */
export function judgeRefreshToken(
  token: string,
  stored: StoredRefreshToken,
  key: Buffer,
  now: Date,
): 'current' | 'repeated' | 'refused' {
  if (now >= stored.expiresAt) return 'refused';
  if (stored.hash.equals(hashSecret(token))) return 'current';
  const justReplaced = stored.hash.equals(hashSecret(successorOf(token, key)));
  return justReplaced && now < later(stored.issuedAt, LOST_REPLY_GRACE) ? 'repeated' : 'refused';
}
