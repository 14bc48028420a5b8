/** Obtains an ID token from Apple or Google, in a browser step that passes through our server. */
import type { Provider } from '@tamis/shared/constants/signIn';
import { wordProblem } from '@tamis/shared/problems/problem';
import { signInProblems } from '@tamis/shared/problems/signIn';
import { currentLocale, i18n } from '../i18n';
import { getReturnUrl } from '../utils/browserSession';
import { withTimeout } from '../utils/timeout';
import { TIME_OUT } from './client';
import { ApiError } from './errors';

function notProven(): ApiError {
  const problem = signInProblems.identity_not_proven;
  return new ApiError(wordProblem(problem, currentLocale()), 'identity_not_proven', problem.status);
}

function createTimeoutError(): ApiError {
  return new ApiError(i18n.t('errors.timeout'), 'timeout', 0);
}

/** Gives nothing when the player backs out. */
export async function obtainIdToken(
  apiUrl: string,
  provider: Provider,
): Promise<string | undefined> {
  const { AuthRequest, exchangeCodeAsync } = await import('expo-auth-session');
  const app = { clientId: 'tamis', redirectUri: getReturnUrl() };
  const endpoints = {
    authorizationEndpoint: `${apiUrl}/auth/oauth/${provider}/authorize`,
    tokenEndpoint: `${apiUrl}/auth/oauth/token`,
  };

  const request = new AuthRequest(app);
  const result = await request.promptAsync(endpoints);
  if (!('params' in result) || result.params.error === 'access_denied') return undefined;
  const { code } = result.params;
  if (result.type === 'error' || !code) throw notProven();

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const exchange = exchangeCodeAsync({ ...app, code, extraParams }, endpoints);
  const { idToken } = await withTimeout(exchange, TIME_OUT, createTimeoutError);
  if (!idToken) throw notProven();
  return idToken;
}
