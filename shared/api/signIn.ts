/** Signing in and out. */
import { z } from 'zod';
import { CODE_CHANNELS, PROVIDERS } from '../constants/signIn';
import { isCode, isEmail, isPhoneLike, tidyDigits, tidyEmail } from '../utils/signIn';
import type { Endpoints, Held, Wire } from './endpoint';
import { boundedString, refusing, storable } from './fields';
import { me } from './profile';

const MAX_FIELD_LENGTH = 254;

const email = boundedString(MAX_FIELD_LENGTH, 'invalid_email')
  .overwrite(tidyEmail)
  .refine(isEmail, refusing('invalid_email'));
const phone = boundedString(MAX_FIELD_LENGTH, 'invalid_phone')
  .overwrite(tidyDigits)
  .refine(isPhoneLike, refusing('invalid_phone'));
const code = boundedString(MAX_FIELD_LENGTH, 'incomplete_code')
  .overwrite(tidyDigits)
  .refine(isCode, refusing('incomplete_code'));
const provider = z.enum(PROVIDERS);
const withRefreshToken = z.object({ refreshToken: storable.max(2000) });

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const signedIn = tokens.extend({ user: me });
export type Tokens = Wire<typeof tokens>;
export type SignedIn = Wire<typeof signedIn>;

const methods = z.object({ methods: z.array(z.enum([...CODE_CHANNELS, ...PROVIDERS])) });
export type SignInMethods = Wire<typeof methods>;

// The browser step speaks OAuth 2.0, whose field names these are.
const authorizationRequest = z.object({
  redirect_uri: storable.max(200),
  state: storable.max(128),
  code_challenge: storable.regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});
const providerAnswer = z
  .object({ state: storable.max(4000), code: storable.max(2000), error: storable.max(200) })
  .partial();
export type AuthorizationRequest = Held<typeof authorizationRequest>;
export type ProviderAnswer = Held<typeof providerAnswer>;

export const signInApi = {
  'GET /auth/methods': {
    summary: 'The ways to sign in that this server is set up for',
    access: 'public',
    response: methods,
  },
  'POST /auth/email/start': {
    summary: 'Mails a sign-in code',
    access: 'public',
    body: z.object({ email }),
  },
  'POST /auth/email/verify': {
    summary: 'Signs in with a mailed code',
    access: 'public',
    body: z.object({ email, code }),
    response: signedIn,
  },
  'POST /auth/sms/start': {
    summary: 'Texts a sign-in code',
    access: 'public',
    body: z.object({ phone }),
  },
  'POST /auth/sms/verify': {
    summary: 'Signs in with a texted code',
    access: 'public',
    body: z.object({ phone, code }),
    response: signedIn,
  },
  'GET /auth/oauth/:provider/authorize': {
    summary: 'Begins the browser step, and leads on to Apple or Google',
    access: 'public',
    params: z.object({ provider }),
    query: authorizationRequest,
    document: 'text/html',
  },
  'GET /auth/oauth/callback': {
    summary: 'Where Google returns. Leads back to the app with a one-time code',
    access: 'public',
    query: providerAnswer,
    document: 'text/html',
  },
  'POST /auth/oauth/callback': {
    summary: 'Where Apple returns. Leads back to the app with a one-time code',
    access: 'public',
    encoding: 'form',
    body: providerAnswer,
    document: 'text/html',
  },
  'POST /auth/oauth/token': {
    summary: 'Exchanges the one-time code and its PKCE verifier for the provider’s ID token',
    access: 'public',
    encoding: 'form',
    body: z.object({ code: storable.max(128), code_verifier: storable.max(128) }),
    response: z.object({ id_token: z.string() }),
  },
  'POST /auth/oauth': {
    summary: 'Signs in with an ID token from Apple or Google',
    access: 'public',
    body: z.object({ provider, idToken: storable.max(8000) }),
    response: signedIn,
  },
  'POST /auth/refresh': {
    summary: 'Exchanges a refresh token for a new pair',
    access: 'public',
    body: withRefreshToken,
    response: tokens,
  },
  'POST /auth/sign-out': {
    summary: 'Ends the sign-in that a refresh token belongs to',
    access: 'public',
    body: withRefreshToken,
  },
} as const satisfies Endpoints;
