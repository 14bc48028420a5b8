/** Moves a match's money as far as it can go now. Any number of processes may do so at once. */
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { countTry } from '../../database/queries/moneyOperations';
import { claimDueMoney, firstMoneyDue, readMoneyFacts } from '../../database/queries/payments';
import { unresolved } from '../../rules/money/facts';
import type { Context } from '../context';
import { carryOut, type Finding } from './calls';
import { conclude } from './findings';

/** Leaves most of the pool's connections to requests. */
const SWEEP_SHARE = 4;
const SWEEP_LEASE = MINUTE;

async function askProvider(ctx: Context, matchId: string): Promise<Finding | undefined> {
  const [facts] = await readMoneyFacts(ctx.db, [matchId]);
  if (!facts) return undefined;
  const operation = unresolved(facts);
  if (operation && (await countTry(ctx.db, matchId, operation.id)))
    return carryOut(ctx, facts, operation);

  const waiting = facts.holds.find(({ status }) => status === 'waiting');
  const hold = waiting && (await ctx.ports.payments.readHold(waiting.id));
  return hold ? { id: waiting.id, hold } : undefined;
}

/** When the provider does not answer, the operation stays unresolved and falls due again. */
export async function moveMoney(ctx: Context, matchId: string): Promise<void> {
  const outcome = await askProvider(ctx, matchId).catch((error: Error) => {
    ctx.log.warn({ err: error, matchId }, 'payment provider gave no answer');
    return error;
  });
  if (await conclude(ctx, matchId, outcome, { afterPoll: true })) await moveMoney(ctx, matchId);
}

export function nextMoneyDue(ctx: Context): Promise<Date | null> {
  return firstMoneyDue(ctx.db);
}

/** Renewals, open card pages, and whatever a failed call or a dead process left unresolved. */
export async function sweepMoney(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const matchIds = await claimDueMoney(ctx.db, now, later(now, SWEEP_LEASE), SWEEP_SHARE);
  await Promise.all(matchIds.map((matchId) => moveMoney(ctx, matchId)));
}
