/** Signing in through the API, as the app does. */
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { createClient } from './client';

export const newEmail = (domain = 'tamis.test') => `${randomUUID()}@${domain}`;

/** The latest code sent to an email address, or to a number in its international form. */
export async function codeSentTo(world, address) {
  const inbox = address.includes('@') ? 'mail' : 'sms';
  const [latest] = await world.nobody.get(`/dev/${inbox}?to=${encodeURIComponent(address)}`);
  return latest?.text.match(/\d{6}/)[0];
}

export const otherThan = (code) => (code === '000000' ? '111111' : '000000');

function signedIn(world, { accessToken: token, refreshToken, user }, locale) {
  const client = createClient(world.url, { token, locale });
  return { id: user.id, email: user.email, user, token, refreshToken, ...client };
}

/** Gives a client with real tokens, so its access ends after 15 minutes. */
export async function signIn(world, email = newEmail(), { locale } = {}) {
  const visitor = createClient(world.url, { locale });
  await visitor.post('/auth/email/start', { email });
  const code = await codeSentTo(world, email);
  return signedIn(world, await visitor.post('/auth/email/verify', { email, code }), locale);
}

/** Returns the provider's `pageUrl`, and the app's PKCE `verifier`. */
export async function startOAuthFlow(world, provider) {
  const verifier = randomBytes(48).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: 'tamis://back-to-app',
    state: 'of-the-app',
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
  });
  const { headers } = await world.nobody.try.get(`/auth/oauth/${provider}/authorize?${query}`);
  return { pageUrl: headers.get('location'), verifier };
}

/** Fills in the provider's page. Gives the fields that it sends to our callback. */
export async function answerAccountPage(world, pageUrl, account) {
  const { headers, body } = await world.nobody.try.post(pageUrl, new URLSearchParams(account));
  if (headers.has('location')) return new URL(headers.get('location')).searchParams;
  const inputs = [...body.matchAll(/name="(\w+)" value="(.*?)"/g)];
  return new URLSearchParams(inputs.map(([, name, value]) => [name, value]));
}

/** Gives the link that leads back to the app. */
export async function callBack(world, provider, fields) {
  const { headers } = await (provider === 'apple'
    ? world.nobody.try.post('/auth/oauth/callback', fields)
    : world.nobody.try.get(`/auth/oauth/callback?${fields}`));
  return new URL(headers.get('location'));
}

export async function completeOAuthFlow(world, provider, account) {
  const { pageUrl, verifier } = await startOAuthFlow(world, provider);
  const link = await callBack(world, provider, await answerAccountPage(world, pageUrl, account));
  return { link, code: link.searchParams.get('code'), verifier };
}

export const redeem = (world, { code, verifier }) =>
  world.nobody.try.post(
    '/auth/oauth/token',
    new URLSearchParams({ code, code_verifier: verifier }),
  );

export async function obtainIdToken(world, provider, account) {
  const { body } = await redeem(world, await completeOAuthFlow(world, provider, account));
  return body.id_token;
}

/** `account` is `{email, verified?}`. */
export async function signInWith(world, provider, account) {
  const idToken = await obtainIdToken(world, provider, account);
  return signedIn(world, await world.nobody.post('/auth/oauth', { provider, idToken }));
}
