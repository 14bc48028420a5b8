/** Executes a player's commands on a match. */
import type { Locale } from '@tamis/shared/constants/locales';
import type { Db } from '../../database/connection';
import { readSlicerSubscription } from '../../database/queries/matches';
import type { Command } from '../../rules/match/commands';
import { getCancellationFee } from '../../rules/match/playerOptions';
import { changeNumberOf, pays, type MatchRecord } from '../../rules/match/record';
import { applyCommand, listOverdueSteps, type Step } from '../../rules/match/stateMachine';
import { commissionOn } from '../../rules/price';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { assertMayPay } from '../money/debts';
import { holdFeeIfReported } from '../safety/heldFee';
import { assertNoClash } from './clashes';
import { withLockedMatch } from './locking';
import { saveSteps } from './saveSteps';
import { toView, type MatchView } from './views';

/** A player's request about one match. */
export interface MatchCall {
  ctx: Context;
  caller: { id: string; locale: Locale };
  params: { id: string };
}

interface CheckedCommand {
  command: Command;
  /** Throws to reject the step, for a condition that the transition table cannot check. */
  check?: (step: Step) => Promise<void> | void;
}

export async function executeCommand(
  ctx: Context,
  tx: Db,
  match: MatchRecord,
  actorId: string | null,
  request: CheckedCommand,
): Promise<MatchRecord> {
  const now = ctx.clock.now();
  const overdue = listOverdueSteps(match, now);
  const step = applyCommand(overdue.at(-1)?.match ?? match, request.command, actorId, now);
  if (typeof step === 'string') throw new Refusal(step);
  await request.check?.(step);
  await saveSteps(ctx, tx, [...overdue, step]);
  return step.match;
}

async function executePlayerCommand(
  { ctx, caller, params }: MatchCall,
  prepare: (tx: Db, match: MatchRecord) => Promise<CheckedCommand> | CheckedCommand,
): Promise<MatchView> {
  const after = await withLockedMatch(ctx, params.id, caller.id, async (tx, match) =>
    executeCommand(ctx, tx, match, caller.id, await prepare(tx, match)),
  );
  return toView(ctx, { userId: caller.id, locale: caller.locale }, after);
}

/** For a command that needs nothing but the match. */
export function actOnMatch(call: MatchCall, command: Command): Promise<MatchView> {
  return executePlayerCommand(call, () => ({ command }));
}

export function acceptChallenge(call: MatchCall): Promise<MatchView> {
  const { ctx, caller } = call;
  return executePlayerCommand(call, async (tx, match) => {
    const slicer = await readSlicerSubscription(tx, match, ctx.clock.now());
    return {
      command: { event: 'accept', commissionCents: commissionOn(match.priceCents, slicer) },
      async check() {
        await assertNoClash(tx, match, caller.id);
        if (pays(match, caller.id)) await assertMayPay(tx, caller.id);
      },
    };
  });
}

function createCancelCommand(expectedFeeCents: number): CheckedCommand {
  return {
    command: { event: 'cancel' },
    check(step) {
      if (getCancellationFee(step) !== expectedFeeCents) throw new Refusal('fee_changed');
    },
  };
}

export async function cancelMatch(
  { ctx, caller, params }: MatchCall,
  expectedFeeCents: number,
): Promise<MatchView> {
  const cancelledMatch = await withLockedMatch(ctx, params.id, caller.id, async (tx, match) => {
    const result = await cancelLocked(ctx, tx, match, caller.id, expectedFeeCents);
    if (result.moneyGoal === 'pay') await holdFeeIfReported(ctx, tx, result);
    return result;
  });
  return toView(ctx, { userId: caller.id, locale: caller.locale }, cancelledMatch);
}

export function cancelLocked(
  ctx: Context,
  tx: Db,
  match: MatchRecord,
  userId: string,
  expectedFeeCents: number,
): Promise<MatchRecord> {
  return executeCommand(ctx, tx, match, userId, createCancelCommand(expectedFeeCents));
}

export function askChange(
  call: MatchCall,
  change: { kind: 'call_off' } | { kind: 'reschedule'; startAt: Date },
): Promise<MatchView> {
  if (change.kind === 'call_off') return actOnMatch(call, { event: 'ask_call_off' });
  const { startAt } = change;
  return executePlayerCommand(call, (tx, match) => ({
    command: { event: 'ask_move', startAt },
    check: () => assertNoClash(tx, { ...match, startAt }, call.caller.id),
  }));
}

export function answerChange(
  call: MatchCall,
  event: 'agree' | 'disagree',
  seen?: number,
): Promise<MatchView> {
  return executePlayerCommand(call, (tx) => ({
    command: { event },
    async check({ row, match }) {
      if (seen !== undefined && seen !== changeNumberOf(match)) throw new Refusal('change_gone');
      if (row.name === 'moved') await assertNoClash(tx, match, call.caller.id);
    },
  }));
}
