/** The OpenID Connect code flow, as far as Apple and Google agree on it. */
import { SECOND } from '@tamis/shared/constants/durations';
import { tidyEmail } from '@tamis/shared/utils/signIn';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../ports/clock';
import type { IdentityProvider } from '../../ports/signIn';

const TIME_OUT = 6 * SECOND;
/** jose's codes for a key set that could not be read. Its others all blame the token. */
const KEYS_UNREAD = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

export interface OpenIdOptions {
  clientId: string;
  endpoints: { authorization: string; token: string; keys: string };
  clock: Clock;
  /** In milliseconds. */
  timeOut?: number;
}

interface Dialect {
  issuers: string[];
  authorizationParams: Record<string, string>;
  clientSecret: () => string | Promise<string>;
  /** Whether a verified address is sure to be this person's today. */
  vouchesFor: (email: string, hostedDomain?: string) => boolean;
}

const tokenAnswer = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const idClaims = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().overwrite(tidyEmail).optional(),
  // Apple may send it as a string, and "false" is truthy.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
  hd: z.string().optional(),
});

export async function postForm(
  url: string,
  fields: Record<string, string>,
  timeOut = TIME_OUT,
): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'error',
    signal: AbortSignal.timeout(timeOut),
  });
  const answer = await response.text();
  if (!response.ok) throw new Error(`${url} answered ${response.status} ${answer.slice(0, 200)}`);
  return answer;
}

export function createOpenIdProvider(options: OpenIdOptions, dialect: Dialect): IdentityProvider {
  const { clientId, endpoints, clock, timeOut = TIME_OUT } = options;
  const keys = createRemoteJWKSet(new URL(endpoints.keys), { timeoutDuration: timeOut });

  async function readClaims(idToken: string): Promise<z.output<typeof idClaims> | undefined> {
    try {
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ['RS256'],
        issuer: dialect.issuers,
        audience: clientId,
        currentDate: clock.now(),
        clockTolerance: '30 seconds',
      });
      return idClaims.safeParse(payload).data;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEYS_UNREAD.includes(error.code)) return undefined;
      throw error;
    }
  }

  return {
    authorizationUrl({ callbackUrl, state, nonce }) {
      const query = new URLSearchParams({
        ...dialect.authorizationParams,
        response_type: 'code',
        client_id: clientId,
        redirect_uri: callbackUrl,
        state,
        nonce,
      });
      return `${endpoints.authorization}?${query.toString()}`;
    },

    async exchangeCode(code, callbackUrl) {
      const fields = {
        grant_type: 'authorization_code',
        code,
        redirect_uri: callbackUrl,
        client_id: clientId,
        client_secret: await dialect.clientSecret(),
      };
      const answer = tokenAnswer.parse(
        JSON.parse(await postForm(endpoints.token, fields, timeOut)),
      );
      return { idToken: answer.id_token, refreshToken: answer.refresh_token };
    },

    async verify(idToken) {
      const claims = await readClaims(idToken);
      if (!claims) return undefined;
      const { sub: subject, nonce, email, email_verified: verified, hd } = claims;
      const vouched = email && verified && dialect.vouchesFor(email, hd);
      return { subject, nonce, email: vouched ? email : undefined };
    },
  };
}
