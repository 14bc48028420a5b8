/** Routes for signing in and out. */
import type { signInApi } from '@tamis/shared/api/signIn';
import type { Locale } from '@tamis/shared/constants/locales';
import { renderSignInFailedPage } from '../pages/signInFailed';
import { sendCode, signInWithCode } from '../services/signIn/codes';
import { signInWithIdToken } from '../services/signIn/identities';
import { listMethods } from '../services/signIn/methods';
import { finishOAuthFlow, redeemCode, startOAuthFlow } from '../services/signIn/oauthFlow';
import { byMail, bySms } from '../services/signIn/recipients';
import { refreshSession, signOut } from '../services/signIn/sessions';
import type { Document, Handlers } from './handler';

function backToApp(redirect: string | undefined, locale: Locale): Document {
  return redirect ? { redirect } : { status: 400, content: renderSignInFailedPage(locale) };
}

export const signInRoutes: Handlers<typeof signInApi> = {
  'GET /auth/methods': ({ ctx }) => listMethods(ctx),
  'POST /auth/email/start': ({ ctx, body, locale, request }) =>
    sendCode(ctx, byMail(ctx, body.email), locale, request.ip),
  'POST /auth/email/verify': ({ ctx, body, locale }) =>
    signInWithCode(ctx, byMail(ctx, body.email), body.code, locale),
  'POST /auth/sms/start': ({ ctx, body, locale, request }) =>
    sendCode(ctx, bySms(ctx, body.phone), locale, request.ip),
  'POST /auth/sms/verify': ({ ctx, body, locale }) =>
    signInWithCode(ctx, bySms(ctx, body.phone), body.code, locale),
  'GET /auth/oauth/:provider/authorize': async ({ ctx, params, query }) => ({
    redirect: await startOAuthFlow(ctx, params.provider, query),
  }),
  'GET /auth/oauth/callback': async ({ ctx, query, locale }) =>
    backToApp(await finishOAuthFlow(ctx, query), locale),
  'POST /auth/oauth/callback': async ({ ctx, body, locale }) =>
    backToApp(await finishOAuthFlow(ctx, body), locale),
  'POST /auth/oauth/token': ({ ctx, body }) => redeemCode(ctx, body.code, body.code_verifier),
  'POST /auth/oauth': ({ ctx, body, locale }) =>
    signInWithIdToken(ctx, body.provider, body.idToken, locale),
  'POST /auth/refresh': ({ ctx, body }) => refreshSession(ctx, body.refreshToken),
  'POST /auth/sign-out': ({ ctx, body }) => signOut(ctx, body.refreshToken),
};
