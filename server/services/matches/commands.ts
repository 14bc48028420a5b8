/** What players and operators do to a match. The transition table decides; this carries it out. */
import type { Locale } from '@tamis/shared/constants/locales';
import type { Db } from '../../database/connection';
import { slicerStanding } from '../../database/queries/matches';
import type { Command } from '../../rules/match/command';
import { decide, overdueSteps, type Step } from '../../rules/match/life';
import { feeOf } from '../../rules/match/options';
import { changeNumberOf, pays, type MatchRecord } from '../../rules/match/record';
import { TRANSITIONS } from '../../rules/match/table';
import { commissionOn } from '../../rules/price';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { assertMayPay } from '../money/debts';
import { holdFeeIfReported } from '../safety/heldFee';
import { assertNoClash } from './clashes';
import { withMatch } from './life';
import { saveSteps } from './save';
import { toView, type MatchView } from './views';

/** A player's request about one match. */
export interface MatchCall {
  ctx: Context;
  caller: { id: string; locale: Locale };
  params: { id: string };
}

export interface Ruling {
  match: MatchRecord;
  changed: boolean;
}

interface Order {
  command: Command;
  /** Refuses the step for a reason that lies outside the match. */
  check?: (step: Step) => Promise<void> | void;
}

async function carryOut(
  ctx: Context,
  tx: Db,
  match: MatchRecord,
  actorId: string | null,
  order: Order,
): Promise<MatchRecord> {
  const now = ctx.clock.now();
  const overdue = overdueSteps(match, now);
  const step = decide(overdue.at(-1)?.match ?? match, order.command, actorId, now);
  if (typeof step === 'string') throw new Refusal(step);
  await order.check?.(step);
  await saveSteps(ctx, tx, [...overdue, step]);
  return step.match;
}

async function asPlayer(
  { ctx, caller, params }: MatchCall,
  prepare: (tx: Db, match: MatchRecord) => Promise<Order> | Order,
): Promise<MatchView> {
  const after = await withMatch(ctx, params.id, caller.id, async (tx, match) =>
    carryOut(ctx, tx, match, caller.id, await prepare(tx, match)),
  );
  return toView(ctx, { userId: caller.id, locale: caller.locale }, after);
}

/** For a command that needs nothing but the match. */
export function actOnMatch(call: MatchCall, command: Command): Promise<MatchView> {
  return asPlayer(call, () => ({ command }));
}

export function acceptChallenge(call: MatchCall): Promise<MatchView> {
  const { ctx, caller } = call;
  return asPlayer(call, async (tx, match) => {
    const slicer = await slicerStanding(tx, match, ctx.clock.now());
    return {
      command: { event: 'accept', commissionCents: commissionOn(match.priceCents, slicer) },
      async check() {
        await assertNoClash(tx, match, caller.id);
        if (pays(match, caller.id)) await assertMayPay(tx, caller.id);
      },
    };
  });
}

function cancellation(expectedFeeCents: number): Order {
  return {
    command: { event: 'cancel' },
    check(step) {
      if (feeOf(step) !== expectedFeeCents) throw new Refusal('fee_changed');
    },
  };
}

export async function cancelMatch(
  { ctx, caller, params }: MatchCall,
  expectedFeeCents: number,
): Promise<MatchView> {
  const cancelledMatch = await withMatch(ctx, params.id, caller.id, async (tx, match) => {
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
  return carryOut(ctx, tx, match, userId, cancellation(expectedFeeCents));
}

export function askChange(
  call: MatchCall,
  change: { kind: 'call_off' } | { kind: 'reschedule'; startAt: Date },
): Promise<MatchView> {
  if (change.kind === 'call_off') return actOnMatch(call, { event: 'ask_call_off' });
  const { startAt } = change;
  return asPlayer(call, (tx, match) => ({
    command: { event: 'ask_move', startAt },
    check: () => assertNoClash(tx, { ...match, startAt }, call.caller.id),
  }));
}

export function answerChange(
  call: MatchCall,
  event: 'agree' | 'disagree',
  seen?: number,
): Promise<MatchView> {
  return asPlayer(call, (tx) => ({
    command: { event },
    async check({ row, match }) {
      if (seen !== undefined && seen !== changeNumberOf(match)) throw new Refusal('change_gone');
      if (row.name === 'moved') await assertNoClash(tx, match, call.caller.id);
    },
  }));
}

export async function resolveDispute(
  ctx: Context,
  tx: Db,
  match: MatchRecord,
  outcome: 'pay' | 'refund',
): Promise<Ruling> {
  const event = `rule_${outcome}` as const;
  const repeated = TRANSITIONS.some((row) => row.name === match.reason && row.event === event);
  if (repeated) return { match, changed: false };
  return { match: await carryOut(ctx, tx, match, null, { command: { event } }), changed: true };
}

export async function refundMatch(ctx: Context, tx: Db, match: MatchRecord): Promise<Ruling> {
  if (match.state === 'refunded') return { match, changed: false };
  const command = { event: 'refund' } as const;
  return { match: await carryOut(ctx, tx, match, null, { command }), changed: true };
}
