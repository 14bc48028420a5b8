/** Executes a match's pending operations until none is left. Concurrent calls are safe. */
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { countTry } from '../../database/queries/moneyOperations';
import { claimDueMoney, firstMoneyDue, readMoneyFacts } from '../../database/queries/payments';
import { findPendingOperation } from '../../rules/money/facts';
import type { Context } from '../context';
import { executeOperation, type ProviderResult } from './executeOperation';
import { recordResult } from './recordResult';

/** Leaves most of the pool's connections to requests. */
const SWEEP_BATCH_SIZE = 4;
const SWEEP_LEASE = MINUTE;

async function executeOrPoll(ctx: Context, matchId: string): Promise<ProviderResult | undefined> {
  const [facts] = await readMoneyFacts(ctx.db, [matchId]);
  if (!facts) return undefined;
  const operation = findPendingOperation(facts);
  if (operation && (await countTry(ctx.db, matchId, operation.id)))
    return executeOperation(ctx, facts, operation);

  const waiting = facts.holds.find(({ status }) => status === 'waiting');
  const hold = waiting && (await ctx.ports.payments.readHold(waiting.id));
  return hold ? { id: waiting.id, hold } : undefined;
}

/** If the provider does not respond, the operation stays pending and the sweep retries it. */
export async function processPayment(ctx: Context, matchId: string): Promise<void> {
  const outcome = await executeOrPoll(ctx, matchId).catch((error: Error) => {
    ctx.log.warn({ err: error, matchId }, 'payment provider gave no answer');
    return error;
  });
  if (await recordResult(ctx, matchId, outcome, { afterPoll: true }))
    await processPayment(ctx, matchId);
}

export function getNextPaymentDueTime(ctx: Context): Promise<Date | null> {
  return firstMoneyDue(ctx.db);
}

/** Handles renewals, open card pages, and operations left pending by a failed call or a crash. */
export async function processDuePayments(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const matchIds = await claimDueMoney(ctx.db, now, later(now, SWEEP_LEASE), SWEEP_BATCH_SIZE);
  await Promise.all(matchIds.map((matchId) => processPayment(ctx, matchId)));
}
