/** What the switch's parts share: its surroundings, how it shows a record, and its events. */
import { randomUUID } from 'node:crypto';
import type { Database } from '../../../server/database/connection';
import type { Clock } from '../../../server/ports/clock';
import { applyDueTransitions, type SwitchRecord } from './records';
import { TEST_CARDS } from './testCards';

export const SWITCH_KEYS = { apiKey: 'dev_switch_key', webhookSecret: 'dev_switch_webhooks' };

export interface SwitchEvent {
  event_id: string;
  event_type: string;
  content: { type: string; object: object };
}

export interface Switch {
  db: Database;
  clock: Clock;
  /** Where a player's browser finds the card page and the bank's check. */
  pagesUrl: string;
  /** The switch waits for this, so a webhook can arrive before the answer to the call that caused it. */
  emit: (event: SwitchEvent) => Promise<void>;
}

type Movement = SwitchRecord<'payment' | 'refund' | 'payout'>;

const EVENT_TYPES: Record<string, string | null> = {
  payment_requires_payment_method: null,
  payment_requires_customer_action: 'action_required',
  payment_requires_capture: 'payment_authorized',
};

export function show({ pagesUrl }: Switch, entry: Movement): object {
  const { kind, id, ownerId, status, details } = entry;
  const common = { status, amount: details.amount, currency: 'EUR', metadata: details.metadata };
  if (kind === 'refund') return { refund_id: id, payment_id: ownerId, ...common };
  if (kind === 'payout') return { payout_id: id, customer_id: ownerId, ...common };

  const { card, methodId, created } = details;
  const check = { type: 'redirect_to_url', redirect_to_url: `${pagesUrl}/bank/${id}` };
  return {
    payment_id: id,
    customer_id: ownerId,
    ...common,
    created,
    capture_before: null,
    payment_link: card ? null : { link: `${pagesUrl}/card/${id}`, payment_link_id: `plink_${id}` },
    next_action: status === 'requires_customer_action' ? check : null,
    payment_method_id: methodId ?? null,
    payment_method_data: card
      ? { card: { card_network: 'Visa', last4: TEST_CARDS[card].number.slice(-4) } }
      : null,
  };
}

/** Tells of a record that has just changed, and gives it as shown. */
export async function announce(at: Switch, entry: Movement): Promise<object> {
  const object = show(at, entry);
  const plainType = `${entry.kind}_${entry.status}`;
  const { [plainType]: type = plainType } = EVENT_TYPES;
  const content = { type: `${entry.kind}_details`, object };
  if (type) await at.emit({ event_id: `evt_${randomUUID()}`, event_type: type, content });
  return object;
}

/** Lapses holds and ends slow payouts whose time has come on the clock. */
export async function catchUp(at: Switch): Promise<void> {
  for (const entry of await applyDueTransitions(at.db, at.clock.now())) await announce(at, entry);
}
