/** Where Apple's and Google's identity servers differ, and the client that each has on its books. */
import { generateKeyPairSync } from 'node:crypto';
import { HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { jwtVerify, type JWTPayload } from 'jose';

export interface Dialect {
  name: string;
  issuer: string;
  clientId: string;
  sampleEmail: string;
  idTokenLife: number;
  responseMode: 'query' | 'form_post';
  cancelError: string;
  givesRefreshToken: boolean;
  acceptsSecret: (secret: string, now: Date) => boolean | Promise<boolean>;
  emailClaims: (email: string, verified: boolean) => JWTPayload;
}

const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const APPLE_CLIENT = {
  clientId: 'app.tamis.signin',
  teamId: 'TEAM000000',
  keyId: 'KEY0000000',
  privateKey: appleKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};

export const APPLE: Dialect = {
  name: 'Apple',
  issuer: 'https://appleid.apple.com',
  clientId: APPLE_CLIENT.clientId,
  sampleEmail: 'new.player@privaterelay.appleid.com',
  idTokenLife: 10 * MINUTE,
  responseMode: 'form_post',
  cancelError: 'user_cancelled_authorize',
  givesRefreshToken: true,
  acceptsSecret: (secret, currentDate) =>
    jwtVerify(secret, appleKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: APPLE_CLIENT.teamId,
      subject: APPLE_CLIENT.clientId,
      audience: APPLE.issuer,
      requiredClaims: ['iat', 'exp'],
      currentDate,
    }).then(
      ({ protectedHeader }) => protectedHeader.kid === APPLE_CLIENT.keyId,
      () => false,
    ),
  emailClaims: (email, verified) => ({ email, email_verified: String(verified) }),
};

export const GOOGLE_CLIENT = { clientId: 'tamis.apps.example', clientSecret: 'stand-in' };

/** The one company whose mail the stand-in for Google hosts. */
const WORKSPACE = 'club.test';

export const GOOGLE: Dialect = {
  name: 'Google',
  issuer: 'https://accounts.google.com',
  clientId: GOOGLE_CLIENT.clientId,
  sampleEmail: `new.player@${WORKSPACE}`,
  idTokenLife: HOUR,
  responseMode: 'query',
  cancelError: 'access_denied',
  givesRefreshToken: false,
  acceptsSecret: (secret) => secret === GOOGLE_CLIENT.clientSecret,
  emailClaims: (email, verified) => ({
    email,
    email_verified: verified,
    ...(email.endsWith(`@${WORKSPACE}`) && { hd: WORKSPACE }),
  }),
};
