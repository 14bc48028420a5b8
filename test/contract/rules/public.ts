/** Rules for the routes that require no bearer token. */
import { signWebhook } from '../../../dev/standIns/money/webhooks';
import { writePhoto } from '../../../server/database/queries/photos';
import { openSession } from '../../../server/services/signIn/sessions';
import { createImage } from '../../support/images';
import { BANK_DETAILS } from '../../support/money';
import {
  answerAccountPage,
  codeSentTo,
  completeOAuthFlow,
  newEmail,
  obtainIdToken,
  startOAuthFlow,
} from '../../support/signIn';
import { testReceipt } from '../../support/subscription';
import { generatePhoneNumber } from '../support/fixture';

const getLastSegment = (url) => url.split('/').at(-1);

async function buildPhotoRequest({ db, callers: { slicer } }) {
  await writePhoto(db, slicer.id, await createImage());
  const { photoUrl } = await slicer.get('/me');
  return { params: { id: getLastSegment(photoUrl) } };
}

/** Advances the clock by a minute, to stay under the hourly limit of codes per IP address. */
async function buildCodeStartRequest(world, contact) {
  await world.advance({ minutes: 1 });
  return { body: contact };
}

async function buildCodeVerifyRequest(world, channel, contact) {
  const { body } = await buildCodeStartRequest(world, contact);
  await world.nobody.post(`/auth/${channel}/start`, body);
  return { body: { ...contact, code: await codeSentTo(world, contact.email ?? contact.phone) } };
}

async function getCallbackFields(world, provider) {
  const { pageUrl } = await startOAuthFlow(world, provider);
  return Object.fromEntries(await answerAccountPage(world, pageUrl, { email: newEmail() }));
}

async function buildCodeExchangeRequest(world) {
  const { code, verifier } = await completeOAuthFlow(world, 'google', { email: newEmail() });
  return { body: { code, code_verifier: verifier } };
}

async function buildIdTokenRequest(world) {
  const idToken = await obtainIdToken(world, 'apple', { email: newEmail() });
  return { body: { provider: 'apple', idToken } };
}

async function buildRefreshTokenRequest({ db, callers, clock }) {
  const { refreshToken } = await openSession(db, callers.notOnboarded.id, clock.now());
  return { body: { refreshToken } };
}

function signWebhookBody(bytes) {
  const signature = signWebhook(bytes);
  return { 'x-webhook-signature-512': signature };
}

function buildPaymentWebhookRequest({ disputedMatch }) {
  const body = { content: { object: { payment_id: disputedMatch.paymentIntentId } } };
  return { body, signBody: signWebhookBody };
}

async function buildPayoutPageRequest(world, body) {
  const { url } = await world.callers.slicer.post('/wallet/payout-link');
  return { params: { token: getLastSegment(url) }, body };
}

async function buildAppStoreWebhookRequest({ standIns: { stores } }) {
  const sale = await stores.sales.sell('ios', testReceipt().receipt);
  return { body: await stores.apple.notificationFor(sale, 'SUBSCRIBED') };
}

export const publicRules = {
  'GET /health': {},
  'GET /openapi.json': {},
  'GET /legal/:page': { request: { params: { page: 'terms' } } },
  'GET /ladders': {},
  'GET /photos/:id': { buildRequest: buildPhotoRequest },

  'GET /auth/methods': {},
  'POST /auth/email/start': {
    buildRequest: (world) => buildCodeStartRequest(world, { email: newEmail() }),
  },
  'POST /auth/email/verify': {
    buildRequest: (world) => buildCodeVerifyRequest(world, 'email', { email: newEmail() }),
  },
  'POST /auth/sms/start': {
    buildRequest: (world) => buildCodeStartRequest(world, { phone: generatePhoneNumber() }),
  },
  'POST /auth/sms/verify': {
    buildRequest: (world) => buildCodeVerifyRequest(world, 'sms', { phone: generatePhoneNumber() }),
  },
  'GET /auth/oauth/:provider/authorize': {
    request: {
      params: { provider: 'apple' },
      query: {
        redirect_uri: 'tamis://back-to-app',
        state: 'app-state',
        code_challenge: 'a'.repeat(43),
        code_challenge_method: 'S256',
      },
    },
  },
  'GET /auth/oauth/callback': {
    buildRequest: async (world) => ({ query: await getCallbackFields(world, 'google') }),
  },
  'POST /auth/oauth/callback': {
    buildRequest: async (world) => ({ body: await getCallbackFields(world, 'apple') }),
  },
  'POST /auth/oauth/token': { buildRequest: buildCodeExchangeRequest },
  'POST /auth/oauth': { buildRequest: buildIdTokenRequest },
  'POST /auth/refresh': { buildRequest: buildRefreshTokenRequest },
  'POST /auth/sign-out': { buildRequest: buildRefreshTokenRequest },

  'GET /payments/return/:id': {
    buildRequest: ({ disputedMatch }) => ({ params: { id: disputedMatch.paymentIntentId } }),
  },
  'POST /payments/webhook': { buildRequest: buildPaymentWebhookRequest },
  'GET /payouts/:token': { buildRequest: (world) => buildPayoutPageRequest(world) },
  'POST /payouts/:token': { buildRequest: (world) => buildPayoutPageRequest(world, BANK_DETAILS) },
  'POST /webhooks/app-store': { buildRequest: buildAppStoreWebhookRequest },
};
