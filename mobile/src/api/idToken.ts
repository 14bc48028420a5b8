/** Obtains an ID token from Apple or Google, in a browser step that passes through our server. */
import type { Provider } from '@tamis/shared/constants/signIn';
import { wordProblem } from '@tamis/shared/problems/problem';
import { signInProblems } from '@tamis/shared/problems/signIn';
import { currentLocale, i18n } from '../i18n';
import { returnUrl } from '../utils/browserStep';
import { TIME_OUT } from './client';
import { ApiError } from './errors';

function notProven(): ApiError {
  const problem = signInProblems.identity_not_proven;
  return new ApiError(wordProblem(problem, currentLocale()), 'identity_not_proven', problem.status);
}

/** expo-auth-session's requests have no time-out of their own. */
function inTime<Answer>(request: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new ApiError(i18n.t('errors.timeout'), 'timeout', 0));
    const timer = setTimeout(giveUp, TIME_OUT);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Gives nothing when the player backs out. */
export async function obtainIdToken(
  apiUrl: string,
  provider: Provider,
): Promise<string | undefined> {
  const { AuthRequest, exchangeCodeAsync } = await import('expo-auth-session');
  const app = { clientId: 'tamis', redirectUri: returnUrl() };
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
  const { idToken } = await inTime(exchangeCodeAsync({ ...app, code, extraParams }, endpoints));
  if (!idToken) throw notProven();
  return idToken;
}
