/** Checks a webhook's signature, and finds what it is about. */
import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import type { Mention } from '../../ports/money';
import { Refusal } from '../../rules/refusal';

const id = z.string().nullish();
const event = z.object({
  content: z.object({ object: z.object({ payment_id: id, refund_id: id, payout_id: id }) }),
});

function parseEvent(body: Buffer): z.output<typeof event> {
  try {
    return event.parse(JSON.parse(body.toString()));
  } catch {
    throw new Refusal('unreadable_request');
  }
}

export function readWebhook(body: Buffer, signature: string, secret: string): Mention[] | null {
  const expected = createHmac('sha512', secret).update(body).digest();
  const given = Buffer.from(signature, 'hex');
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;

  const { object } = parseEvent(body).content;
  const transferId = object.refund_id ?? object.payout_id;
  if (transferId) return [{ subject: 'transfer', id: transferId }];
  return object.payment_id ? [{ subject: 'hold', id: object.payment_id }] : [];
}
