/** The pages that a payer sees: the switch's card page, and their bank's check. */
import { formatAmount } from '@tamis/shared/utils/money';
import express, { Router, type Response } from 'express';
import { z } from 'zod';
import { html } from '../../../server/pages/html';
import { renderPage } from '../../../server/pages/layout';
import { granted, methodIdOf, REFUSED, verdictOn } from './bank';
import { answerRefusals } from './errors';
import {
  getRecord,
  insertRecord,
  transitionPayment,
  type StatusSchedule,
  type SwitchRecord,
} from './records';
import { announce, type Switch } from './switch';
import { nameOf, TEST_CARDS, type TestCard } from './testCards';

type Payment = SwitchRecord<'payment'>;

const NEEDS_CARD = 'requires_payment_method';
const NEEDS_CHECK = 'requires_customer_action';
const form = z.object({ card: z.string().optional(), answer: z.string().optional() }).catch({});

function cardPage({ details }: Payment, unknownCard = false): string {
  const cards = Object.values(TEST_CARDS).map(
    ({ number, behaviour }) =>
      html`<button class="soft" name="card" value="${number}" style="margin-top: 8px; padding: 8px">
        ${behaviour} <small>${number.replace(/\d{4}(?!$)/g, '$& ')}</small>
      </button>`,
  );
  return renderPage(
    'en',
    `Hold ${formatAmount(details.amount, 'en')}`,
    html`<p>This page stands in for the payment provider’s. No money moves. Choose a test card.</p>
      ${unknownCard && html`<p class="error" role="alert">That is not one of the test cards.</p>`}
      <form method="post">${cards}</form>`,
  );
}

function bankPage({ details }: Payment): string {
  return renderPage(
    'en',
    'Your bank’s check',
    html`<p>
        This page stands in for your bank’s. Let Tamis hold ${formatAmount(details.amount, 'en')}?
      </p>
      <form method="post">
        <button name="answer" value="approve">Approve</button>
        <button name="answer" value="reject" class="soft">Reject</button>
      </form>`,
  );
}

/** A card is saved once a hold on it is granted. Nothing changes if the payment has moved on. */
async function decide(
  at: Switch,
  payment: Payment,
  card: TestCard,
  course: StatusSchedule,
): Promise<void> {
  const { id, ownerId, status } = payment;
  const moved = await at.db.transaction(async (tx) => {
    const saves = course.status === 'requires_capture';
    const methodId = saves ? methodIdOf(ownerId, TEST_CARDS[card].number) : undefined;
    const entry = await transitionPayment(tx, id, [status], {
      ...course,
      details: { card, methodId },
    });
    if (entry && methodId) {
      await insertRecord(tx, {
        kind: 'method',
        id: methodId,
        ownerId,
        status: 'active',
        details: { card },
      });
    }
    return entry;
  });
  if (moved) await announce(at, moved);
}

export function pageRoutes(at: Switch): Router {
  async function sendOn(id: string, response: Response): Promise<void> {
    const { status, details } = await getRecord(at.db, 'payment', id);
    const page = { [NEEDS_CARD]: 'card', [NEEDS_CHECK]: 'bank' }[status];
    const back = `${details.returnUrl}?status=${status}`;
    response.redirect(303, page ? `${at.pagesUrl}/${page}/${id}` : back);
  }

  return Router()
    .get('/card/:id', async (request, response) => {
      const payment = await getRecord(at.db, 'payment', request.params.id);
      if (payment.status === NEEDS_CARD) response.send(cardPage(payment));
      else await sendOn(payment.id, response);
    })
    .post('/card/:id', express.urlencoded(), async (request, response) => {
      const payment = await getRecord(at.db, 'payment', request.params.id);
      const card = nameOf(TEST_CARDS, form.parse(request.body).card?.replace(/\D/g, '') ?? '');
      if (!card) return void response.status(400).send(cardPage(payment, true));
      if (payment.status === NEEDS_CARD) await decide(at, payment, card, verdictOn(at, card, true));
      await sendOn(payment.id, response);
    })
    .get('/bank/:id', async (request, response) => {
      const payment = await getRecord(at.db, 'payment', request.params.id);
      if (payment.status === NEEDS_CHECK) response.send(bankPage(payment));
      else await sendOn(payment.id, response);
    })
    .post('/bank/:id', express.urlencoded(), async (request, response) => {
      const payment = await getRecord(at.db, 'payment', request.params.id);
      const course = form.parse(request.body).answer === 'reject' ? REFUSED : granted(at);
      if (payment.status === NEEDS_CHECK) await decide(at, payment, 'bankCheck', course);
      await sendOn(payment.id, response);
    })
    .use(answerRefusals);
}
