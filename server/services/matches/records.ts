/** Matches as the operator, an export and the deletion of an account need them. */
import type { MatchState } from '@tamis/shared/api/matches';
import { levelAt } from '@tamis/shared/utils/sports';
import { readInBatches, type Batches } from '../../database/batches';
import type { Db } from '../../database/connection';
import { readTimeline, type TimelineEntry } from '../../database/queries/matchEvents';
import { listAllRecords } from '../../database/queries/matchLists';
import { causeOf } from '../../rules/match/causes';
import { playersOf, roleOf, sidesOf, type MatchRecord } from '../../rules/match/record';
import type { Context } from '../context';
import { lockLiveMatches, lockMatch } from './life';

export { eraseTexts as eraseMatchTexts } from '../../database/queries/matches';

export interface MatchCase {
  match: MatchRecord;
  timeline: TimelineEntry[];
  statements: { userId: string; body: string }[];
}

const UNFINISHED: MatchState[] = ['accepted', 'awaiting_result', 'disputed'];

export async function hasUnfinishedMatch(ctx: Context, tx: Db, userId: string): Promise<boolean> {
  const matches = await lockLiveMatches(ctx, tx, userId);
  return matches.some(({ state }) => UNFINISHED.includes(state));
}

export function readCase(ctx: Context, matchId: string): Promise<MatchCase> {
  return ctx.db.transaction(async (tx) => {
    const match = await lockMatch(ctx, tx, matchId);
    const statements = playersOf(match).flatMap((userId) => {
      const body = match[`${sidesOf(match, userId).mine}Statement`];
      return body === null ? [] : [{ userId, body }];
    });
    return { match, timeline: await readTimeline(tx, matchId), statements };
  });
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
    cause: causeOf(match),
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
