/** Sign in with Google, as a web client. It asks for no offline access, so has none to revoke. */
import type { IdentityProvider } from '../../ports/signIn';
import { createOpenIdProvider, type OpenIdOptions } from './openId';

export const GOOGLE_ENDPOINTS = {
  authorization: 'https://accounts.google.com/o/oauth2/v2/auth',
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
};

export interface GoogleOptions extends OpenIdOptions {
  clientSecret: string;
}

export function createGoogleIdentity(options: GoogleOptions): IdentityProvider {
  return createOpenIdProvider(options, {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    authorizationParams: { scope: 'openid email', prompt: 'select_account' },
    clientSecret: () => options.clientSecret,
    // A mailbox that Google does not host may have changed hands since Google checked it.
    vouchesFor: (email, hostedDomain) => email.endsWith('@gmail.com') || Boolean(hostedDomain),
  });
}
