/** Stores steps with their history, payments and notifications, in a fixed number of statements. */
import type { Db } from '../../database/connection';
import { updateRecords } from '../../database/queries/matches';
import { insertEvents } from '../../database/queries/matchEvents';
import { incrementPlayerStats } from '../../database/queries/playerRecords';
import { signal } from '../../database/queries/signals';
import { listStatIncrements } from '../../rules/match/playerStats';
import { audienceOf, type MatchRecord } from '../../rules/match/record';
import { getNextDeadlineStep, type Step } from '../../rules/match/stateMachine';
import type { Context } from '../context';
import { planPayments } from '../money/planPayments';
import { notifyPlayers } from './notifications';

/** Updates the locked `matches` and their next deadline, and signals their players' apps. */
export async function saveMatches(tx: Db, matches: readonly MatchRecord[]): Promise<void> {
  if (matches.length === 0) return;
  await updateRecords(
    tx,
    matches.map((match) => ({ ...match, dueAt: getNextDeadlineStep(match)?.at ?? null })),
  );
  await signal(
    tx,
    matches.map((match) => ({ type: 'changed', topic: 'matches', userIds: audienceOf(match) })),
  );
}

export async function saveSteps(ctx: Context, tx: Db, steps: readonly Step[]): Promise<void> {
  if (steps.length === 0) return;
  await saveMatches(tx, [...new Map(steps.map(({ match }) => [match.id, match])).values()]);
  await insertEvents(
    tx,
    steps.map(({ row, from, match, actorId, at }) => ({
      matchId: match.id,
      event: row.name,
      fromState: from,
      toState: match.state,
      actorId,
      at,
    })),
  );

  const paid = steps.filter(({ row, match }) => row.to && match.priceCents > 0);
  if (paid.length > 0) await planPayments(ctx, tx, [...new Set(paid.map(({ match }) => match.id))]);
  await notifyPlayers(ctx, tx, steps);
  await incrementPlayerStats(tx, steps.flatMap(listStatIncrements));
}
