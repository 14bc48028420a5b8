/** A player's part in payments: card pages, bank checks and payout set-up. */
import { BANK_DETAILS, CARDS, IBANS, postForm } from '../../support/money';
import { sendRequest } from './requests';

const CARD_WEIGHTS = { holds: 5, refused: 1, bankCheck: 1, refusedRenewal: 3, refusedCapture: 1 };
const IBAN_WEIGHTS = { pays: 4, slow: 1, refuses: 1, returns: 1 };

export const pickIban = (random) => IBANS[random.pickKey(IBAN_WEIGHTS)];

/** What a player enters on the card page and in the bank's check. */
export function pickCardForm(random) {
  const answer = random.pickKey({ approve: 5, reject: 1 });
  return { card: CARDS[random.pickKey(CARD_WEIGHTS)], answer };
}

/** Requests a hold. Each page that it leads to is submitted with `form`, in a later step. */
export function authorizePayment(simulation, player, match, { card, form }) {
  const { followUps, trace } = simulation;
  const params = { id: match.id };

  const checkAuthorization = () =>
    sendRequest(simulation, player, 'POST /matches/:id/authorize/check', { params, onSuccess });

  async function submitPage(url) {
    trace.push(`  submit ${new URL(url).pathname} of ${match.id} ${JSON.stringify(form)}`);
    await (await postForm(url, form)).text();
    followUps.push(checkAuthorization);
  }

  function onSuccess({ url }) {
    if (url && form) followUps.push(() => submitPage(url));
  }

  const request = { params, body: { card }, onSuccess };
  return sendRequest(simulation, player, 'POST /matches/:id/authorize', request);
}

export function setUpPayouts(simulation, player, iban) {
  const submitForm = (url) =>
    sendRequest(simulation, player, 'POST /payouts/:token', {
      params: { token: url.split('/').at(-1) },
      body: { ...BANK_DETAILS, iban },
    });
  return sendRequest(simulation, player, 'POST /wallet/payout-link', {
    onSuccess: ({ url }) => simulation.followUps.push(() => submitForm(url)),
  });
}
