/** The switch's routes for holds, captures and refunds. */
import { Router } from 'express';
import type { z } from 'zod';
import { verdictOn } from './bank';
import { SwitchRefusal } from './errors';
import {
  getRecord,
  insertRecord,
  listRecords,
  transitionPayment,
  type SwitchRecord,
} from './records';
import { nothing, paymentRequest, refundRequest } from './requests';
import { announce, show, type Switch } from './switch';

export const TOKEN_PREFIX = 'token_';
const CANCELLABLE = ['requires_payment_method', 'requires_customer_action', 'requires_capture'];

function savedMethodId(body: z.output<typeof paymentRequest>): string | undefined {
  if ('recurring_details' in body) return body.recurring_details.data;
  return 'payment_token' in body ? body.payment_token.slice(TOKEN_PREFIX.length) : undefined;
}

async function createPayment(at: Switch, sent: unknown): Promise<SwitchRecord<'payment'>> {
  const body = paymentRequest.parse(sent);
  const { payment_id: id, customer_id: ownerId, amount, metadata } = body;
  await getRecord(at.db, 'customer', ownerId);
  const methodId = savedMethodId(body);
  const method = methodId === undefined ? undefined : await getRecord(at.db, 'method', methodId);
  if (method && method.ownerId !== ownerId) throw new SwitchRefusal('HE_02');

  const card = method?.details.card;
  const returnUrl = 'return_url' in body ? body.return_url : undefined;
  const created = at.clock.now().toISOString();
  const payment = await insertRecord<'payment'>(at.db, {
    kind: 'payment',
    id,
    ownerId,
    details: { amount, metadata, created, returnUrl, card, methodId },
    ...(card
      ? verdictOn(at, card, returnUrl !== undefined)
      : { status: 'requires_payment_method' }),
  });
  if (!payment) throw new SwitchRefusal('HE_01');
  return payment;
}

function createRefund({ db }: Switch, sent: unknown): Promise<SwitchRecord<'refund'>> {
  const { refund_id: id, payment_id: ownerId, ...details } = refundRequest.parse(sent);
  return db.transaction(async (tx) => {
    const payment = await getRecord(tx, 'payment', ownerId);
    if (payment.status !== 'succeeded') throw new SwitchRefusal('IR_14');
    const earlier = await listRecords(tx, 'refund', ownerId);
    const total = earlier.reduce((sum, refund) => sum + refund.details.amount, details.amount);
    if (total > payment.details.amount) throw new SwitchRefusal('IR_13');

    const refund = await insertRecord<'refund'>(tx, {
      kind: 'refund',
      id,
      ownerId,
      status: 'succeeded',
      details,
    });
    if (!refund) throw new SwitchRefusal('HE_01');
    return refund;
  });
}

export function paymentRoutes(at: Switch): Router {
  return Router()
    .post('/payments', async (request, response) => {
      response.json(await announce(at, await createPayment(at, request.body)));
    })
    .get('/payments/:id', async (request, response) => {
      response.json(show(at, await getRecord(at.db, 'payment', request.params.id)));
    })
    .post('/payments/:id/capture', async (request, response) => {
      nothing.parse(request.body);
      const { id, details } = await getRecord(at.db, 'payment', request.params.id);
      const status = details.card === 'refusedCapture' ? 'failed' : 'succeeded';
      const payment = await transitionPayment(at.db, id, ['requires_capture'], { status });
      if (!payment) throw new SwitchRefusal('IR_14');
      response.json(await announce(at, payment));
    })
    .post('/payments/:id/cancel', async (request, response) => {
      nothing.parse(request.body);
      const { id } = await getRecord(at.db, 'payment', request.params.id);
      const payment = await transitionPayment(at.db, id, CANCELLABLE, { status: 'cancelled' });
      if (!payment) throw new SwitchRefusal('IR_16');
      response.json(await announce(at, payment));
    })
    .post('/refunds', async (request, response) => {
      response.json(await announce(at, await createRefund(at, request.body)));
    })
    .get('/refunds/:id', async (request, response) => {
      response.json(show(at, await getRecord(at.db, 'refund', request.params.id)));
    });
}
