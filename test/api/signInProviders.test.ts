import { decodeJwt } from 'jose';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import {
  answerAccountPage,
  callBack,
  completeOAuthFlow,
  newEmail,
  obtainIdToken,
  redeem,
  signIn,
  signInWith,
  startOAuthFlow,
} from '../support/signIn';

const world = fileWorld();

const NOT_PROVEN = { status: 400, body: { code: 'identity_not_proven' } };
const post = (provider, idToken) => world.nobody.try.post('/auth/oauth', { provider, idToken });
const someone = () => ({ email: newEmail('club.test') });

afterEach(() => vi.restoreAllMocks());

describe.each(['apple', 'google'])('%s', (provider) => {
  test('makes an account the first time, and opens it the next', async () => {
    const account = someone();
    const first = await signInWith(world, provider, account);
    expect(await first.get('/me')).toMatchObject({ email: account.email, onboarded: false });
    expect((await signInWith(world, provider, account)).id).toBe(first.id);
    expect((await signIn(world, account.email)).id).toBe(first.id);
  });

  test('the link to the app holds a code that needs the verifier, and works once', async () => {
    const step = await completeOAuthFlow(world, provider, someone());
    expect(step.link.href).toBe(`tamis://back-to-app?code=${step.code}&state=of-the-app`);
    expect(await redeem(world, { ...step, verifier: 'another' })).toMatchObject(NOT_PROVEN);
    expect((await redeem(world, step)).status).toBe(200);
    expect(await redeem(world, step)).toMatchObject(NOT_PROVEN);
  });

  test('cancelling leads back to the app', async () => {
    const { link } = await completeOAuthFlow(world, provider, { cancel: true });
    expect(link.search).toBe('?error=access_denied&state=of-the-app');
  });
});

describe('an account that has the same address', () => {
  test.each([
    ['apple', 'example.com'],
    ['google', 'gmail.com'],
    ['google', 'club.test'],
  ])('is opened by %s for %s', async (provider, domain) => {
    const { id, email } = await world.player({ email: newEmail(domain) });
    const typed = email.replace(/^[^@]+/, (name) => name.toUpperCase());
    expect((await signInWith(world, provider, { email: typed })).id).toBe(id);
  });

  test.each([
    ['apple', 'example.com', false],
    ['google', 'gmail.com', false],
    ['google', 'example.com', true],
  ])('stays shut to %s for %s, verified: %s', async (provider, domain, verified) => {
    const { id, email } = await world.player({ email: newEmail(domain) });
    const stranger = await signInWith(world, provider, { email, verified });
    expect(stranger.id).not.toBe(id);
    expect(stranger.email).toBeNull();
  });
});

test('first sign-ins at once make one account, even with no address to go by', async () => {
  const account = { ...someone(), verified: false };
  const tokens = await Promise.all(
    Array.from({ length: 8 }, () => obtainIdToken(world, 'apple', account)),
  );
  const answers = await Promise.all(tokens.map((token) => post('apple', token)));
  expect(new Set(answers.map(({ body }) => body.user.id)).size).toBe(1);
});

test('an ID token signs in once, with its own provider', async () => {
  const idToken = await obtainIdToken(world, 'google', someone());
  expect(await post('apple', idToken)).toMatchObject(NOT_PROVEN);
  const answers = await Promise.all(Array.from({ length: 20 }, () => post('google', idToken)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(400)]);
});

test('a well-signed ID token is refused unless its nonce is of a step that the app ended', async () => {
  const { pageUrl } = await startOAuthFlow(world, 'google');
  await callBack(world, 'google', await answerAccountPage(world, pageUrl, someone()));
  const claims = decodeJwt(await obtainIdToken(world, 'google', someone()));

  for (const nonce of [undefined, 'made-up', new URL(pageUrl).searchParams.get('nonce')]) {
    const idToken = await world.standIns.signIn.google.signIdToken({ ...claims, nonce });
    expect(await post('google', idToken)).toMatchObject(NOT_PROVEN);
  }
});

test('a provider’s code is of no use in another step, or twice', async () => {
  const answer = async () =>
    answerAccountPage(world, (await startOAuthFlow(world, 'google')).pageUrl, someone());
  const errorOf = async (fields) =>
    (await callBack(world, 'google', fields)).searchParams.get('error');
  const [mine, theirs] = [await answer(), await answer()];

  theirs.set('state', mine.get('state'));
  expect(await errorOf(theirs)).toBe('server_error');
  expect(await errorOf(mine)).toBeNull();
  expect(await errorOf(mine)).toBe('server_error');
});

test('a step lasts 30 minutes, and what it grants lasts 5', async () => {
  const { pageUrl } = await startOAuthFlow(world, 'google');
  const step = await completeOAuthFlow(world, 'google', someone());
  const idToken = await obtainIdToken(world, 'google', someone());
  await world.advance({ minutes: 5 });
  expect(await redeem(world, step)).toMatchObject(NOT_PROVEN);
  expect(await post('google', idToken)).toMatchObject(NOT_PROVEN);

  await world.advance({ minutes: 25 });
  const link = await callBack(world, 'google', await answerAccountPage(world, pageUrl, someone()));
  expect(link.searchParams.get('error')).toBe('invalid_request');
});

test('a step leads to the app alone, and needs PKCE', async () => {
  const begin = async (redirect, method) => {
    const query = `redirect_uri=${redirect}&state=s&code_challenge=${'a'.repeat(43)}&code_challenge_method=${method}`;
    return (await world.nobody.try.get(`/auth/oauth/apple/authorize?${query}`)).body.code;
  };
  expect(await begin('https://elsewhere.invalid', 'S256')).toBe('invalid_redirect_uri');
  expect(await begin('tamis://back-to-app', 'plain')).toBe('invalid_input');
});

test('an answer to no step of ours gets a page that says what to do', async () => {
  const { status, body } = await world.nobody.try.get('/auth/oauth/callback?state=made-up&code=x');
  expect(status).toBe(400);
  expect(body).toContain('try again from the app');
});

test('keys that cannot be read are an outage, after which the same token works', async () => {
  const idToken = await obtainIdToken(world, 'apple', someone());
  vi.spyOn(world.ctx.log, 'error').mockReturnValue();
  vi.spyOn(world.ctx.ports.identityProviders.apple, 'verify').mockRejectedValueOnce(new Error());
  expect((await post('apple', idToken)).body.code).toBe('identity_provider_down');
  expect((await post('apple', idToken)).status).toBe(200);
});
