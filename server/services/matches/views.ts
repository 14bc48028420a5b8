/** Matches as one of their players reads them. */
import type { Held } from '@tamis/shared/api/endpoint';
import { id, instant, type Page } from '@tamis/shared/api/fields';
import type { match as matchShape, MatchSection } from '@tamis/shared/api/matches';
import type { Locale } from '@tamis/shared/constants/locales';
import { levelAt } from '@tamis/shared/utils/sports';
import { z } from 'zod';
import { findMatch } from '../../database/queries/matches';
import { countWaiting, listRecords } from '../../database/queries/matchLists';
import { getPlayerOptions } from '../../rules/match/playerOptions';
import { changeNumberOf, roleOf, sidesOf, type MatchRecord } from '../../rules/match/record';
import { getStateCause } from '../../rules/match/stateCause';
import { getMatchAt, tryCommand } from '../../rules/match/stateMachine';
import { PAGE_SIZE, readCursor, toPage } from '../../rules/paging';
import type { Context } from '../context';
import { toPartner } from '../playerDisplay';
import { applyDeadlinesOf } from './deadlines';
import { requireVisibleMatch } from './locking';

export type MatchView = Held<typeof matchShape>;

export interface Viewer {
  userId: string;
  locale: Locale;
}

const place = z
  .tuple([z.int().min(0).max(2), instant, id])
  .transform(([rank, at, matchId]) => ({ rank, at, id: matchId }));

function changeOf(match: MatchRecord): MatchView['change'] {
  if (!match.changeBy) return null;
  return {
    number: changeNumberOf(match),
    kind: match.changeStartAt ? 'reschedule' : 'call_off',
    startAt: match.changeStartAt,
    askedBy: match.changeBy,
  };
}

function disputeOf(match: MatchRecord, userId: string, now: Date): MatchView['dispute'] {
  const conceding = tryCommand(match, { event: 'concede' }, userId, now);
  const concession = conceding && getStateCause(conceding.match);
  if (!concession) return null;
  const { mine, theirs } = sidesOf(match, userId);
  return {
    myStatement: match[`${mine}Statement`],
    // A statement must be no way round a block.
    partnerStatement: match.cutOff ? null : match[`${theirs}Statement`],
    concession,
  };
}

export function toView(ctx: Context, { userId, locale }: Viewer, stored: MatchRecord): MatchView {
  const now = ctx.clock.now();
  const match = getMatchAt(stored, now);
  const { mine, theirs } = sidesOf(match, userId);
  const partner = {
    id: match[`${theirs}Id`],
    displayName: match[`${theirs}Name`],
    photoId: match[`${theirs}PhotoId`],
  };

  return {
    id: match.id,
    sport: match.sport,
    challengerId: match.challengerId,
    slicerId: match.slicerId,
    proposerId: match.proposerId,
    startAt: match.startAt,
    durationMin: match.durationMin,
    venueNote: match.venueNote,
    courtBookerId: match.courtBookerId,
    priceCents: match.priceCents,
    commissionCents: match.commissionCents,
    state: match.state,
    funding: match.funding,
    challengerResult: match.challengerResult,
    slicerResult: match.slicerResult,
    paymentIntentId: mine === 'challenger' ? match.paymentIntentId : null,
    lastReminderAt: match.lastReminderAt,
    createdAt: match.createdAt,

    myRole: roleOf(match, userId),
    partner: toPartner(ctx, partner, locale),
    myLevel: levelAt(match.sport, match[`${mine}Level`]),
    partnerLevel: levelAt(match.sport, match[`${theirs}Level`]),
    myResult: match[`${mine}Result`],
    partnerResult: match[`${theirs}Result`],
    myLevelAnswer: match[`${mine}LevelAnswer`],
    ...getPlayerOptions(match, userId, now),
    change: changeOf(match),
    cause: getStateCause(match),
    causedBy: getStateCause(match) && match.reasonBy,
    dispute: disputeOf(match, userId, now),
  };
}

export async function readMatch(ctx: Context, viewer: Viewer, matchId: string): Promise<MatchView> {
  return toView(ctx, viewer, requireVisibleMatch(viewer.userId, await findMatch(ctx.db, matchId)));
}

export async function listMatches(
  ctx: Context,
  viewer: Viewer,
  { section, cursor }: { section?: MatchSection; cursor?: string },
): Promise<Page<MatchView>> {
  const { userId } = viewer;
  const after = readCursor(cursor, place);
  await applyDeadlinesOf(ctx, userId);
  const rows = await listRecords(ctx.db, { userId, section, after, limit: PAGE_SIZE + 1 });
  const { items, nextCursor } = toPage(rows, (last) => [last.rank, last.at, last.id]);
  return { items: items.map((match) => toView(ctx, viewer, match)), nextCursor };
}

export async function countWaitingMatches(
  ctx: Context,
  userId: string,
): Promise<Record<MatchSection | 'count', number>> {
  await applyDeadlinesOf(ctx, userId);
  const waiting = await countWaiting(ctx.db, userId);
  return { count: waiting.incoming + waiting.upcoming + waiting.past, ...waiting };
}
