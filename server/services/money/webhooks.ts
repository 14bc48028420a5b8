/** The provider's webhooks. Only the id in one is trusted: the state is read from the provider. */
import { id } from '@tamis/shared/api/fields';
import { findHold } from '../../database/queries/holds';
import { findTransfer } from '../../database/queries/moneyOperations';
import { enqueue } from '../../database/queries/queue';
import type { Mention } from '../../ports/money';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import type { ProviderResult } from './executeOperation';
import { processPayment } from './processPayment';
import { recordResult } from './recordResult';

export async function receiveWebhook(
  ctx: Context,
  body: Buffer,
  request: { get(name: string): string | undefined },
): Promise<void> {
  const mentions = ctx.ports.payments.readWebhook(body, (name) => request.get(name));
  if (!mentions) throw new Refusal('webhook_unsigned');
  const ours = mentions.filter((mention) => id.safeParse(mention.id).success);
  await enqueue(
    ctx.db,
    ours.map((payload) => ({ task: 'reconcilePayment', payload })),
  );
}

async function readProviderResult(
  ctx: Context,
  { subject, id }: Mention,
): Promise<[string, ProviderResult] | undefined> {
  const { payments } = ctx.ports;
  if (subject === 'hold') {
    const known = await findHold(ctx.db, id);
    const hold = known && (await payments.readHold(id));
    return hold ? [known.matchId, { id, hold }] : undefined;
  }
  const known = await findTransfer(ctx.db, id);
  const transfer =
    known && (await payments[known.kind === 'payout' ? 'readPayout' : 'readRefund'](id));
  return transfer ? [known.matchId, { id, transfer }] : undefined;
}

export async function reconcilePayment(ctx: Context, mention: Mention): Promise<void> {
  const [matchId, finding] = (await readProviderResult(ctx, mention)) ?? [];
  if (matchId && (await recordResult(ctx, matchId, finding, { afterPoll: false })))
    await processPayment(ctx, matchId);
}
