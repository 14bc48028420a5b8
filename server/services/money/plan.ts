/** Commits what must happen next to a match's money, with the change that calls for it. */
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/connection';
import { insertHolds, setHoldStatus, type NewHold } from '../../database/queries/holds';
import { appendTransfers } from '../../database/queries/ledger';
import { insertOperations, type NewOperation } from '../../database/queries/moneyOperations';
import { readMoneyFacts, saveStandings } from '../../database/queries/payments';
import { enqueue } from '../../database/queries/queue';
import type { MoneyFacts } from '../../rules/money/facts';
import { transfersDue } from '../../rules/money/ledger';
import { findOperationId, nextLook, nextStep, type Step } from '../../rules/money/nextStep';
import { attentionOf, fundingOf, stagesOf } from '../../rules/money/standing';
import type { Context } from '../context';
import { announceStages } from './news';

async function commitSteps(
  tx: Db,
  plans: { facts: MoneyFacts; step: Step | null }[],
  now: Date,
): Promise<void> {
  const renewals: NewHold[] = [];
  const operations: NewOperation[] = [];
  for (const { facts, step } of plans) {
    if (!step) continue;
    const { matchId } = facts;
    const id = findOperationId(facts, step) ?? randomUUID();
    if (step.kind === 'renew') {
      renewals.push({ id, matchId, source: 'renewal', cardId: step.hold.cardId });
      operations.push({ id, matchId, kind: 'hold', holdId: id });
    } else {
      operations.push({ id, matchId, kind: step.kind, holdId: step.hold.id });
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
export async function updateBooks(
  ctx: Context,
  tx: Db,
  matchIds: readonly string[],
  { afterPoll = false } = {},
): Promise<string[]> {
  const all = matchIds.length > 0 ? await readMoneyFacts(tx, matchIds) : [];
  if (all.length === 0) return [];
  const now = ctx.clock.now();
  const time = now.getTime();

  const plans = all.map((facts) => {
    const step = nextStep(facts, time);
    const hasWork = step !== null || fundingOf(facts, time) !== facts.funding;
    return { facts, step, hasWork, stages: stagesOf(facts, time) };
  });
  const transfers = all.flatMap((facts) =>
    transfersDue(facts).map((transfer) => ({
      ...transfer,
      matchId: facts.matchId,
      userId: transfer.from === 'card' ? facts.payerId : facts.payeeId,
    })),
  );
  const standings = plans.map(({ facts, hasWork, stages }) => {
    const due = nextLook(facts, time, hasWork);
    const latestDue = afterPoll ? Infinity : (facts.dueAt ?? Infinity);
    const dueAt = due === null ? null : new Date(Math.min(due, latestDue));
    return { matchId: facts.matchId, ...stages, attention: attentionOf(facts, time), dueAt };
  });

  await commitSteps(tx, plans, now);
  await appendTransfers(tx, transfers, now);
  await saveStandings(tx, standings, now);
  await announceStages(ctx, tx, plans);
  return plans.filter(({ hasWork }) => hasWork).map(({ facts }) => facts.matchId);
}

/** For a transaction that has locked these matches and changed what their money depends on. */
export async function planMoney(ctx: Context, tx: Db, matchIds: readonly string[]): Promise<void> {
  await queueMoney(tx, await updateBooks(ctx, tx, matchIds));
}

export function queueMoney(tx: Db, matchIds: string[]): Promise<void> {
  return enqueue(
    tx,
    matchIds.map((matchId) => ({ task: 'moveMoney', payload: { matchId } })),
  );
}
