/** An OpenID Connect server that answers as Apple's or Google's does. */
import { hash, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { MINUTE, SECOND } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import express, { type RequestHandler } from 'express';
import {
  exportJWK,
  generateKeyPair,
  SignJWT,
  type GenerateKeyPairResult,
  type JWTPayload,
} from 'jose';
import { z } from 'zod';
import { listen } from '../../network';
import type { StandInOptions } from '../standIn';
import type { Dialect } from './identityDialects';
import { accountPage, formPostPage } from './identityPages';

const CODE_LIFE = 5 * MINUTE;
const KEY = { alg: 'RS256', kid: 'stand-in' };

let keyPair: Promise<GenerateKeyPairResult> | undefined;
/** Made on first use, since an RSA key takes a while and most runs need none. */
const keys = (): Promise<GenerateKeyPairResult> => (keyPair ??= generateKeyPair(KEY.alg));

type FormHandler = RequestHandler<object, unknown, Partial<Record<string, string>>>;

export interface IdentityServer {
  endpoints: Record<'authorization' | 'token' | 'keys' | 'revocation', string>;
  /** Those that were issued and not revoked. */
  refreshTokens: Set<string>;
  signIdToken: (claims: JWTPayload) => Promise<string>;
  stop: () => void;
}

export async function startIdentityServer(
  dialect: Dialect,
  { clock, config, host }: Omit<StandInOptions, 'db'>,
): Promise<IdentityServer> {
  const redirectUri = `${config.publicUrl}/auth/oauth/callback`;
  const codes = new Map<string, { claims: JWTPayload; expiresAt: Date }>();
  const refreshTokens = new Set<string>();

  const authorization = z.object({
    response_type: z.literal('code'),
    response_mode: z.string().default('query').pipe(z.literal(dialect.responseMode)),
    client_id: z.literal(dialect.clientId),
    redirect_uri: z.literal(redirectUri),
    scope: z.string().includes('email'),
    state: z.string(),
    nonce: z.string(),
  });

  async function signIdToken(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(clock.now().getTime() / SECOND);
    const exp = iat + dialect.idTokenLife / SECOND;
    return new SignJWT({ iss: dialect.issuer, aud: dialect.clientId, iat, exp, ...claims })
      .setProtectedHeader(KEY)
      .sign((await keys()).privateKey);
  }

  function issueCode(email: string, verified: boolean, nonce: string): string {
    const code = randomUUID();
    const sub = hash('sha1', dialect.name + email.toLowerCase());
    const claims = { sub, nonce, ...dialect.emailClaims(email, verified) };
    codes.set(code, { claims, expiresAt: later(clock.now(), CODE_LIFE) });
    return code;
  }

  const authorize: FormHandler = (request, response) => {
    const { data } = authorization.safeParse(request.query);
    if (!data) return response.status(400).json({ error: 'invalid_request' });
    if (request.method === 'GET') return response.send(accountPage(dialect));

    const { email = dialect.sampleEmail, verified, cancel } = request.body;
    const answer: Record<string, string> = cancel
      ? { state: data.state, error: dialect.cancelError }
      : { state: data.state, code: issueCode(email, verified !== 'false', data.nonce) };
    return dialect.responseMode === 'form_post'
      ? response.send(formPostPage(redirectUri, answer))
      : response.redirect(`${redirectUri}?${new URLSearchParams(answer).toString()}`);
  };

  const requireClient: FormHandler = async ({ body }, response, next) => {
    const known =
      body.client_id === dialect.clientId &&
      (await dialect.acceptsSecret(body.client_secret ?? '', clock.now()));
    return known ? next() : response.status(400).json({ error: 'invalid_client' });
  };

  const exchangeCode: FormHandler = async ({ body: { code = '', ...body } }, response) => {
    if (body.grant_type !== 'authorization_code')
      return response.status(400).json({ error: 'unsupported_grant_type' });
    const granted = codes.get(code);
    codes.delete(code);
    if (!granted || clock.now() >= granted.expiresAt || body.redirect_uri !== redirectUri)
      return response.status(400).json({ error: 'invalid_grant' });

    const refreshToken = dialect.givesRefreshToken ? randomUUID() : undefined;
    if (refreshToken) refreshTokens.add(refreshToken);
    return response.json({
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await signIdToken(granted.claims),
    });
  };

  const revoke: FormHandler = ({ body }, response) => {
    refreshTokens.delete(body.token ?? '');
    response.end();
  };

  const app = express()
    .use(express.urlencoded())
    .all('/authorize', authorize)
    .post('/token', requireClient, exchangeCode)
    .post('/revoke', requireClient, revoke)
    .get('/keys', async (_request, response) => {
      const publicKey = await exportJWK((await keys()).publicKey);
      response.json({ keys: [{ ...publicKey, ...KEY, use: 'sig' }] });
    });
  const server = createServer(app);
  const url = `http://${host}:${await listen(server, host)}`;

  return {
    endpoints: {
      authorization: `${url}/authorize`,
      token: `${url}/token`,
      keys: `${url}/keys`,
      revocation: `${url}/revoke`,
    },
    refreshTokens,
    signIdToken,
    stop: () => server.close().closeAllConnections(),
  };
}
