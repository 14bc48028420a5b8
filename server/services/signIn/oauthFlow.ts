/** The OAuth flow. Apple and Google redirect only to https, so the server relays to the app. */
import type { AuthorizationRequest, ProviderAnswer } from '@tamis/shared/api/signIn';
import { MINUTE } from '@tamis/shared/constants/durations';
import { PROVIDERS, type Provider } from '@tamis/shared/constants/signIn';
import { later } from '@tamis/shared/utils/time';
import { z } from 'zod';
import { insertGrant, spendGrantCode } from '../../database/queries/identities';
import { leadsToApp } from '../../rules/appUrl';
import { Refusal } from '../../rules/refusal';
import { seal, unseal } from '../../rules/sealing';
import { hashSecret, newSecret } from '../../rules/secrets';
import type { Context } from '../context';
import { identityProvider } from './methods';

const FLOW_TIMEOUT = 30 * MINUTE;
const GRANT_LIFETIME = 5 * MINUTE;
/** Google's error code, then Apple's. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Encrypted into the `state` parameter, so starting a flow stores nothing. */
const flowSchema = z.object({
  provider: z.enum(PROVIDERS),
  returnUrl: z.string(),
  appState: z.string(),
  codeChallenge: z.string(),
  nonce: z.string(),
  expiresAt: z.coerce.date(),
});
type Flow = z.output<typeof flowSchema>;

function getCallbackUrl({ config }: Context): string {
  return `${config.publicUrl}/auth/oauth/callback`;
}

/** Returns the provider's authorization URL. */
export async function startOAuthFlow(
  ctx: Context,
  provider: Provider,
  request: AuthorizationRequest,
): Promise<string> {
  if (!leadsToApp(request.redirect_uri, ctx.config.appUrls))
    throw new Refusal('invalid_redirect_uri');
  const flow: Flow = {
    provider,
    returnUrl: request.redirect_uri,
    appState: request.state,
    codeChallenge: request.code_challenge,
    nonce: newSecret(),
    expiresAt: later(ctx.clock.now(), FLOW_TIMEOUT),
  };
  return identityProvider(ctx, provider).authorizationUrl({
    callbackUrl: getCallbackUrl(ctx),
    state: await seal(JSON.stringify(flow), ctx.config.secretKey),
    nonce: flow.nonce,
  });
}

/** Stores the provider's tokens, and returns a one-time code for them. */
async function createGrant(ctx: Context, flow: Flow, providerCode: string): Promise<string> {
  const { secretKey } = ctx.config;
  const provider = identityProvider(ctx, flow.provider);
  const { idToken, refreshToken } = await provider.exchangeCode(providerCode, getCallbackUrl(ctx));
  if ((await provider.verify(idToken))?.nonce !== flow.nonce)
    throw new Error('The ID token is not valid for this OAuth flow');

  const code = newSecret();
  const isFirst = await insertGrant(ctx.db, {
    nonce: flow.nonce,
    codeHash: hashSecret(code),
    codeChallenge: flow.codeChallenge,
    sealedIdToken: await seal(idToken, secretKey),
    sealedRefreshToken: refreshToken ? await seal(refreshToken, secretKey) : null,
    expiresAt: later(ctx.clock.now(), GRANT_LIFETIME),
  });
  if (!isFirst) throw new Error('The OAuth flow has already ended');
  return code;
}

async function getCallbackResult(
  ctx: Context,
  flow: Flow,
  { code, error = '' }: ProviderAnswer,
): Promise<{ code: string } | { error: string }> {
  if (CANCELLATION_ERRORS.includes(error)) return { error: 'access_denied' };
  if (!code || ctx.clock.now() >= flow.expiresAt) return { error: 'invalid_request' };
  try {
    return { code: await createGrant(ctx, flow, code) };
  } catch (cause) {
    ctx.log.warn({ err: cause, provider: flow.provider }, 'OAuth flow failed');
    return { error: 'server_error' };
  }
}

/** Returns the app's URL with the result, or undefined if `state` is invalid. */
export async function finishOAuthFlow(
  ctx: Context,
  answer: ProviderAnswer,
): Promise<string | undefined> {
  const flow = await unseal(answer.state ?? '', ctx.config.secretKey)
    .then((json) => flowSchema.parse(JSON.parse(json)))
    .catch(() => undefined);
  if (!flow) return undefined;

  const result = await getCallbackResult(ctx, flow, answer);
  const url = new URL(flow.returnUrl);
  url.search = new URLSearchParams({ ...result, state: flow.appState }).toString();
  return url.href;
}

/** Requires the PKCE `verifier`, because another app could intercept `code`. */
export async function redeemCode(
  ctx: Context,
  code: string,
  verifier: string,
): Promise<{ id_token: string }> {
  const proof = {
    codeHash: hashSecret(code),
    codeChallenge: hashSecret(verifier).toString('base64url'),
  };
  const granted = await spendGrantCode(ctx.db, proof, ctx.clock.now());
  if (!granted) throw new Refusal('identity_not_proven');
  return { id_token: await unseal(granted.sealedIdToken, ctx.config.secretKey) };
}
