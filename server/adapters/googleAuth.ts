/** Access tokens for a Google service account, from the credentials given and from nowhere else. */
import { createPrivateKey } from 'node:crypto';
import { MINUTE, SECOND } from '@tamis/shared/constants/durations';
import { SignJWT } from 'jose';
import { z } from 'zod';

const TIME_OUT = 10 * SECOND;
const RENEW_AHEAD = 5 * MINUTE;

/** As in the account's key file: `client_email`, `private_key` and `token_uri`. */
export interface GoogleAccount {
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
}

export interface GoogleAuth {
  accessToken(): Promise<string>;
  /** Drops a token that Google has turned down. */
  forget(): void;
}

const grant = z.object({ access_token: z.string(), expires_in: z.number() });

export function createGoogleAuth(account: GoogleAccount, scope: string): GoogleAuth {
  const key = createPrivateKey(account.privateKey);
  let held: { token: string; renewAt: number } | undefined;
  let asking: Promise<string> | undefined;

  async function ask(): Promise<string> {
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account.clientEmail)
      .setAudience(account.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('30 minutes')
      .sign(key);
    const response = await fetch(account.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(TIME_OUT),
    });
    if (!response.ok)
      throw new Error(`Google gave no access token: ${response.status} ${await response.text()}`);

    const { access_token: token, expires_in: seconds } = grant.parse(await response.json());
    held = { token, renewAt: performance.now() + seconds * SECOND - RENEW_AHEAD };
    return token;
  }

  return {
    async accessToken() {
      if (held && performance.now() < held.renewAt) return held.token;
      return (asking ??= ask().finally(() => (asking = undefined)));
    },
    forget: () => (held = undefined),
  };
}
