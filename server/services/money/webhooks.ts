/** Word from the provider that something has changed. Only its id is believed: the rest is read. */
import { id } from '@tamis/shared/api/fields';
import { findHold } from '../../database/queries/holds';
import { findTransfer } from '../../database/queries/moneyOperations';
import { enqueue } from '../../database/queries/queue';
import type { Mention } from '../../ports/money';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import type { Finding } from './calls';
import { conclude } from './findings';
import { moveMoney } from './move';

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
    ours.map((payload) => ({ task: 'rereadMoney', payload })),
  );
}

async function lookUp(
  ctx: Context,
  { subject, id }: Mention,
): Promise<[string, Finding] | undefined> {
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

export async function rereadMoney(ctx: Context, mention: Mention): Promise<void> {
  const [matchId, finding] = (await lookUp(ctx, mention)) ?? [];
  if (matchId && (await conclude(ctx, matchId, finding, { afterPoll: false })))
    await moveMoney(ctx, matchId);
}
