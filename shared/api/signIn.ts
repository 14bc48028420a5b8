/** Signing in and out. */
import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint';
import { storable } from './fields';
import { me } from './profile';

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const signedIn = tokens.extend({ user: me });
export type Tokens = Wire<typeof tokens>;
export type SignedIn = Wire<typeof signedIn>;

export const signInApi = {
  'POST /auth/email/start': {
    summary: 'Mails a sign-in code',
    access: 'public',
    body: z.object({ email: storable }),
  },
  'POST /auth/email/verify': {
    summary: 'Signs in with a mailed code',
    access: 'public',
    body: z.object({ email: storable, code: storable }),
    response: signedIn,
  },
  'POST /auth/refresh': {
    summary: 'Exchanges a refresh token for a new pair',
    access: 'public',
    body: z.object({ refreshToken: storable }),
    response: tokens,
  },
  'POST /auth/sign-out': {
    summary: 'Ends the sign-in that a refresh token belongs to',
    access: 'public',
    body: z.object({ refreshToken: storable }),
  },
} as const satisfies Endpoints;
