/** Stores a payment's next operation in the transaction of the change that requires it. */
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/connection';
import { insertHolds, setHoldStatus, type NewHold } from '../../database/queries/holds';
import { appendTransfers } from '../../database/queries/ledger';
import { insertOperations, type NewOperation } from '../../database/queries/moneyOperations';
import { readMoneyFacts, savePaymentStatuses } from '../../database/queries/payments';
import { enqueue } from '../../database/queries/queue';
import type { MoneyFacts } from '../../rules/money/facts';
import { listMissingTransfers } from '../../rules/money/ledger';
import { getAttentionReason, getFunding, getStages } from '../../rules/money/paymentStatus';
import {
  findOperationId,
  getNextPollTime,
  planNextOperation,
  type PlannedOperation,
} from '../../rules/money/planner';
import type { Context } from '../context';
import { notifyStageChanges } from './notifications';

async function insertPlannedOperations(
  tx: Db,
  plans: { facts: MoneyFacts; planned: PlannedOperation | null }[],
  now: Date,
): Promise<void> {
  const renewals: NewHold[] = [];
  const operations: NewOperation[] = [];
  for (const { facts, planned } of plans) {
    if (!planned) continue;
    const { matchId } = facts;
    const id = findOperationId(facts, planned) ?? randomUUID();
    if (planned.kind === 'renew') {
      renewals.push({ id, matchId, source: 'renewal', cardId: planned.hold.cardId });
      operations.push({ id, matchId, kind: 'hold', holdId: id });
    } else {
      operations.push({ id, matchId, kind: planned.kind, holdId: planned.hold.id });
    }
  }
  const released = operations.filter(({ kind }) => kind === 'release').map(({ holdId }) => holdId);
  await insertHolds(tx, renewals, now);
  await setHoldStatus(tx, released, 'unwanted');
  await insertOperations(tx, operations, now);
}

/**
 * Updates the ledger, the Wallet stages and the next operation of the locked `matchIds` from their
 * facts. Returns the ids that have immediate work, which the sweep does if the caller does not.
 * A scheduled poll of the provider is postponed only `afterPoll`.
 */
export async function updatePayments(
  ctx: Context,
  tx: Db,
  matchIds: readonly string[],
  { afterPoll = false } = {},
): Promise<string[]> {
  const allFacts = matchIds.length > 0 ? await readMoneyFacts(tx, matchIds) : [];
  if (allFacts.length === 0) return [];
  const now = ctx.clock.now();
  const time = now.getTime();

  const plans = allFacts.map((facts) => {
    const planned = planNextOperation(facts, time);
    const hasWork = planned !== null || getFunding(facts, time) !== facts.funding;
    return { facts, planned, hasWork, stages: getStages(facts, time) };
  });
  const transfers = allFacts.flatMap((facts) =>
    listMissingTransfers(facts).map((transfer) => ({
      ...transfer,
      matchId: facts.matchId,
      userId: transfer.from === 'card' ? facts.payerId : facts.payeeId,
    })),
  );
  const statuses = plans.map(({ facts, hasWork, stages }) => {
    const due = getNextPollTime(facts, time, hasWork);
    const latestDue = afterPoll ? Infinity : (facts.dueAt ?? Infinity);
    const dueAt = due === null ? null : new Date(Math.min(due, latestDue));
    return { matchId: facts.matchId, ...stages, attention: getAttentionReason(facts, time), dueAt };
  });

  await insertPlannedOperations(tx, plans, now);
  await appendTransfers(tx, transfers, now);
  await savePaymentStatuses(tx, statuses, now);
  await notifyStageChanges(ctx, tx, plans);
  return plans.filter(({ hasWork }) => hasWork).map(({ facts }) => facts.matchId);
}

/** Call it after changing anything that the payments of the locked `matchIds` depend on. */
export async function planPayments(
  ctx: Context,
  tx: Db,
  matchIds: readonly string[],
): Promise<void> {
  await enqueuePayments(tx, await updatePayments(ctx, tx, matchIds));
}

export function enqueuePayments(tx: Db, matchIds: string[]): Promise<void> {
  return enqueue(
    tx,
    matchIds.map((matchId) => ({ task: 'processPayment', payload: { matchId } })),
  );
}
