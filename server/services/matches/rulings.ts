/** Executes an operator's decisions on a locked match. Repeating one changes nothing. */
import type { Db } from '../../database/connection';
import type { MatchRecord } from '../../rules/match/record';
import { TRANSITIONS } from '../../rules/match/table';
import type { Context } from '../context';
import { executeCommand } from './commands';

export interface Ruling {
  match: MatchRecord;
  changed: boolean;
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
  return {
    match: await executeCommand(ctx, tx, match, null, { command: { event } }),
    changed: true,
  };
}

export async function refundMatch(ctx: Context, tx: Db, match: MatchRecord): Promise<Ruling> {
  if (match.state === 'refunded') return { match, changed: false };
  const command = { event: 'refund' } as const;
  return { match: await executeCommand(ctx, tx, match, null, { command }), changed: true };
}
