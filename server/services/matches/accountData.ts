/** The match part of exporting and deleting an account. */
import type { MatchState } from '@tamis/shared/api/matches';
import { levelAt } from '@tamis/shared/utils/sports';
import { readInBatches, type Batches } from '../../database/batches';
import type { Db } from '../../database/connection';
import { listAllRecords } from '../../database/queries/matchLists';
import { roleOf, sidesOf, type MatchRecord } from '../../rules/match/record';
import { getStateCause } from '../../rules/match/stateCause';
import type { Context } from '../context';
import { lockLiveMatches } from './locking';

const UNFINISHED_STATES: MatchState[] = ['accepted', 'awaiting_result', 'disputed'];

export async function hasUnfinishedMatch(ctx: Context, tx: Db, userId: string): Promise<boolean> {
  const matches = await lockLiveMatches(ctx, tx, userId);
  return matches.some(({ state }) => UNFINISHED_STATES.includes(state));
}

function toExportedMatch(match: MatchRecord, userId: string): object {
  const { mine, theirs } = sidesOf(match, userId);
  return {
    id: match.id,
    sport: match.sport,
    partner: match[`${theirs}Name`],
    role: roleOf(match, userId),
    level: levelAt(match.sport, match[`${mine}Level`]).label,
    sentByMe: match.proposerId === userId,
    createdAt: match.createdAt,
    startAt: match.startAt,
    durationMin: match.durationMin,
    venueNote: match.venueNote,
    priceCents: match.priceCents,
    commissionCents: match.commissionCents,
    state: match.state,
    cause: getStateCause(match),
    result: match[`${mine}Result`],
    statement: match[`${mine}Statement`],
    levelAnswer: match[`${mine}LevelAnswer`],
  };
}

export function exportMatches(db: Db, userId: string): Batches<object> {
  return readInBatches<MatchRecord, object>(
    (request) => listAllRecords(db, userId, request),
    (match) => toExportedMatch(match, userId),
  );
}
