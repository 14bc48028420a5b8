/** Apple and Google return only to https, so their answer reaches the app through this server. */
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

const STEP_LIFE = 30 * MINUTE;
const GRANT_LIFE = 5 * MINUTE;
/** Google's word for it, and Apple's. */
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

/** Travels sealed as the provider's `state`, so beginning a step stores nothing. */
const stepSchema = z.object({
  provider: z.enum(PROVIDERS),
  returnUrl: z.string(),
  appState: z.string(),
  codeChallenge: z.string(),
  nonce: z.string(),
  expiresAt: z.coerce.date(),
});
type Step = z.output<typeof stepSchema>;

function callbackUrl({ config }: Context): string {
  return `${config.publicUrl}/auth/oauth/callback`;
}

/** Gives the address of the provider's page. */
export async function beginBrowserStep(
  ctx: Context,
  provider: Provider,
  request: AuthorizationRequest,
): Promise<string> {
  if (!leadsToApp(request.redirect_uri, ctx.config.appUrls))
    throw new Refusal('invalid_redirect_uri');
  const step: Step = {
    provider,
    returnUrl: request.redirect_uri,
    appState: request.state,
    codeChallenge: request.code_challenge,
    nonce: newSecret(),
    expiresAt: later(ctx.clock.now(), STEP_LIFE),
  };
  return identityProvider(ctx, provider).authorizationUrl({
    callbackUrl: callbackUrl(ctx),
    state: await seal(JSON.stringify(step), ctx.config.secretKey),
    nonce: step.nonce,
  });
}

/** Keeps the provider's tokens, and gives the one-time code that stands for them. */
async function grant(ctx: Context, step: Step, providerCode: string): Promise<string> {
  const { secretKey } = ctx.config;
  const provider = identityProvider(ctx, step.provider);
  const { idToken, refreshToken } = await provider.exchangeCode(providerCode, callbackUrl(ctx));
  if ((await provider.verify(idToken))?.nonce !== step.nonce)
    throw new Error('The ID token is not valid for this browser step');

  const code = newSecret();
  const isFirst = await insertGrant(ctx.db, {
    nonce: step.nonce,
    codeHash: hashSecret(code),
    codeChallenge: step.codeChallenge,
    sealedIdToken: await seal(idToken, secretKey),
    sealedRefreshToken: refreshToken ? await seal(refreshToken, secretKey) : null,
    expiresAt: later(ctx.clock.now(), GRANT_LIFE),
  });
  if (!isFirst) throw new Error('The browser step has already ended');
  return code;
}

async function conclude(
  ctx: Context,
  step: Step,
  { code, error = '' }: ProviderAnswer,
): Promise<{ code: string } | { error: string }> {
  if (CANCELLED.includes(error)) return { error: 'access_denied' };
  if (!code || ctx.clock.now() >= step.expiresAt) return { error: 'invalid_request' };
  try {
    return { code: await grant(ctx, step, code) };
  } catch (cause) {
    ctx.log.warn({ err: cause, provider: step.provider }, 'browser step failed');
    return { error: 'server_error' };
  }
}

/** Gives the address that tells the app how the step went, or nothing if we never began it. */
export async function endBrowserStep(
  ctx: Context,
  answer: ProviderAnswer,
): Promise<string | undefined> {
  const step = await unseal(answer.state ?? '', ctx.config.secretKey)
    .then((json) => stepSchema.parse(JSON.parse(json)))
    .catch(() => undefined);
  if (!step) return undefined;

  const result = await conclude(ctx, step, answer);
  const address = new URL(step.returnUrl);
  address.search = new URLSearchParams({ ...result, state: step.appState }).toString();
  return address.href;
}

/** Another app may catch the link that carries the code, but it lacks the verifier (PKCE). */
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
