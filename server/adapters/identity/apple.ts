/** Sign in with Apple, through its REST API. */
import { createPrivateKey } from 'node:crypto';
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { SignJWT } from 'jose';
import type { IdentityProvider } from '../../ports/signIn';
import { createOpenIdProvider, postForm, type OpenIdOptions } from './openId';

const ISSUER = 'https://appleid.apple.com';

export const APPLE_ENDPOINTS = {
  authorization: `${ISSUER}/auth/authorize`,
  token: `${ISSUER}/auth/token`,
  keys: `${ISSUER}/auth/keys`,
  revocation: `${ISSUER}/auth/revoke`,
};

/** `clientId` is the Services ID. */
export interface AppleOptions extends OpenIdOptions {
  endpoints: typeof APPLE_ENDPOINTS;
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

export function createAppleIdentity(options: AppleOptions): IdentityProvider {
  const { clientId, teamId, keyId, endpoints, clock, timeOut } = options;
  const privateKey = createPrivateKey(options.privateKey);

  const clientSecret = (): Promise<string> =>
    new SignJWT({ iss: teamId, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(clock.now())
      .setExpirationTime(later(clock.now(), 5 * MINUTE))
      .sign(privateKey);

  return {
    ...createOpenIdProvider(options, {
      issuers: [ISSUER],
      authorizationParams: { scope: 'email', response_mode: 'form_post' },
      clientSecret,
      vouchesFor: () => true,
    }),

    async revoke(token) {
      const fields = {
        token,
        token_type_hint: 'refresh_token',
        client_id: clientId,
        client_secret: await clientSecret(),
      };
      await postForm(endpoints.revocation, fields, timeOut);
    },
  };
}
