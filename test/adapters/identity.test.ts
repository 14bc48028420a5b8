import { createServer } from 'node:http';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, onTestFinished, test } from 'vitest';
import { listen } from '../../dev/network';
import {
  APPLE,
  APPLE_CLIENT,
  GOOGLE,
  GOOGLE_CLIENT,
} from '../../dev/standIns/signIn/identityDialects';
import { startIdentityServer } from '../../dev/standIns/signIn/identityServer';
import { createAppleIdentity } from '../../server/adapters/identity/apple';
import { createGoogleIdentity } from '../../server/adapters/identity/google';
import { createClient } from '../support/client';
import { answerAccountPage } from '../support/signIn';

const clock = { now: () => new Date('2027-03-01T08:00:00Z') };
const config = { publicUrl: 'http://127.0.0.1' };
const callbackUrl = `${config.publicUrl}/auth/oauth/callback`;
const claims = { sub: 'lea', nonce: 'once' };

const PROVIDERS = {
  apple: { dialect: APPLE, client: APPLE_CLIENT, create: createAppleIdentity },
  google: { dialect: GOOGLE, client: GOOGLE_CLIENT, create: createGoogleIdentity },
};

async function connect(name, { endpoints, ...options } = {}) {
  const { dialect, client, create } = PROVIDERS[name];
  const server = await startIdentityServer(dialect, { clock, config, host: '127.0.0.1' });
  onTestFinished(server.stop);
  const adapter = create({
    ...client,
    ...options,
    clock,
    endpoints: { ...server.endpoints, ...endpoints },
  });

  async function obtainCode() {
    const page = adapter.authorizationUrl({ callbackUrl, state: 'state', nonce: 'once' });
    const account = { email: 'lea@club.test' };
    return (await answerAccountPage({ nobody: createClient(page) }, page, account)).get('code');
  }
  const verifyWith = async (changes) =>
    adapter.verify(await server.signIdToken({ ...claims, ...changes }));

  return { server, adapter, obtainCode, verifyWith };
}

async function serving(answer) {
  const server = createServer((_request, response) => answer(response));
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listen(server)}`;
}

describe.each(['apple', 'google'])('%s', (name) => {
  test('exchanges a code, once, for a token that verifies', async () => {
    const { adapter, obtainCode } = await connect(name);
    const code = await obtainCode();
    const { idToken } = await adapter.exchangeCode(code, callbackUrl);
    expect(await adapter.verify(idToken)).toMatchObject({ nonce: 'once', email: 'lea@club.test' });
    await expect(adapter.exchangeCode(code, callbackUrl)).rejects.toThrow('invalid_grant');
  });

  test('names wrong credentials as the cause', async () => {
    const { adapter, obtainCode } = await connect(name, { teamId: 'OTHER', clientSecret: 'other' });
    await expect(adapter.exchangeCode(await obtainCode(), callbackUrl)).rejects.toThrow(
      'invalid_client',
    );
  });

  test.each([
    { iss: 'https://elsewhere.invalid' },
    { aud: 'another.app' },
    { exp: clock.now() / 1000 - 60 },
    { exp: undefined },
    { sub: undefined },
    { nonce: undefined },
  ])('refuses a token with %o', async (changes) => {
    expect(await (await connect(name)).verifyWith(changes)).toBeUndefined();
  });

  test('refuses a token that the provider did not sign', async () => {
    const { adapter, server } = await connect(name);
    const payload = decodeJwt(await server.signIdToken(claims));
    const { privateKey } = await generateKeyPair('RS256');
    const signed = (header, key) => new SignJWT(payload).setProtectedHeader(header).sign(key);

    for (const token of [
      await signed({ alg: 'RS256', kid: 'stand-in' }, privateKey),
      await signed({ alg: 'RS256', kid: 'unknown' }, privateKey),
      await signed({ alg: 'HS256' }, new Uint8Array(32)),
      new UnsecuredJWT(payload).encode(),
      'a.b.c',
      '',
    ])
      expect(await adapter.verify(token)).toBeUndefined();
  });

  test.each([
    ['fails', (response) => response.writeHead(503).end()],
    ['talks nonsense', (response) => response.end('{}')],
    ['says nothing', () => undefined],
  ])('rejects, and blames no token, when the service %s', async (_, answer) => {
    const url = await serving(answer);
    const broken = await connect(name, { endpoints: { keys: url, token: url }, timeOut: 100 });
    await expect(broken.verifyWith({})).rejects.toThrow();
    await expect(broken.adapter.exchangeCode('code', callbackUrl)).rejects.toThrow();
  });
});

test('Google’s issuer comes with or without https://', async () => {
  const { verifyWith } = await connect('google');
  expect(await verifyWith({ iss: 'accounts.google.com' })).toMatchObject({ subject: 'lea' });
});

test.each([
  [true, 'lea@example.com'],
  ['true', 'lea@example.com'],
  [false, undefined],
  ['false', undefined],
  [undefined, undefined],
])('Apple’s email_verified of %j gives the address %s', async (verified, email) => {
  const { verifyWith } = await connect('apple');
  const identity = await verifyWith({ email: 'lea@example.com', email_verified: verified });
  expect(identity).toEqual({ subject: 'lea', nonce: 'once', email });
});

test('Apple’s refresh token is revoked, harmlessly twice', async () => {
  const { adapter, server, obtainCode } = await connect('apple');
  const { refreshToken } = await adapter.exchangeCode(await obtainCode(), callbackUrl);
  expect([...server.refreshTokens]).toEqual([refreshToken]);
  await adapter.revoke(refreshToken);
  await adapter.revoke(refreshToken);
  expect(server.refreshTokens.size).toBe(0);
});
