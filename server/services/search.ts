/** Discover: the players around a home, subscribers first and then by score. */
import { id, type Page } from '@tamis/shared/api/fields';
import type { Candidate, SearchFilters, WiderRadius } from '@tamis/shared/api/search';
import { RADIUS_KM } from '@tamis/shared/constants/limits';
import type { Sport } from '@tamis/shared/constants/sports';
import { levelAt } from '@tamis/shared/utils/sports';
import { sharedWindows, type Slot } from '@tamis/shared/utils/week';
import { z } from 'zod';
import {
  countFurtherPlayers,
  findNextLapse,
  rankPlayers,
  refileLapsed,
  type SearchKey,
  type SearchRow,
} from '../database/queries/search';
import { PAGE_SIZE, readCursor, toPage } from '../rules/paging';
import { quoteBetween } from '../rules/price';
import { Refusal } from '../rules/refusal';
import type { Context } from './context';
import { getPhotoUrl } from './playerDisplay';

export interface Found {
  candidate: Candidate;
  slots: Slot[];
  /** In millionths of a point. */
  score: number;
}

const TOP_SCORE = 100_000_000;
const WIDER_RADII_KM = [5, 10, 20, 30, RADIUS_KM.max];
const MAX_COUNTED = 99;
const LAPSES_AT_ONCE = 1000;

const searchKey = z.tuple([z.boolean(), z.int().min(0).max(TOP_SCORE), id]);

/** The place just ahead of the best player who does not subscribe. */
export const PAST_SUBSCRIBERS: SearchKey = [
  false,
  TOP_SCORE + 1,
  '00000000-0000-0000-0000-000000000000',
];

function slotsOf(row: SearchRow): Slot[] {
  return row.slots.map(([weekday, startMinute, endMinute]) => ({
    weekday,
    startMinute,
    endMinute,
  }));
}

export async function searchPlayers(
  ctx: Context,
  searcherId: string,
  filters: SearchFilters,
  limit: number,
  after?: SearchKey,
): Promise<Found[]> {
  const now = ctx.clock.now();
  const [me, ...others] = await rankPlayers(ctx.db, searcherId, filters, { now, limit, after });
  if (!me) throw new Refusal('search_needs_level');

  const mySlots = slotsOf(me);
  return others.map((other) => {
    const slots = slotsOf(other);
    const candidate = {
      id: other.id,
      displayName: other.displayName,
      photoUrl: getPhotoUrl(ctx, other.photoId),
      districtLabel: other.districtLabel,
      level: levelAt(filters.sport, other.ladderIndex),
      distanceKm: other.distanceKm,
      pin: { lat: other.lat, lng: other.lng },
      sharedSlots: sharedWindows(mySlots, slots),
      subscriber: other.subscriber,
      ...quoteBetween(me, other),
    };
    return { candidate, slots, score: other.score };
  });
}

export async function discoverPlayers(
  ctx: Context,
  searcherId: string,
  query: SearchFilters & { cursor?: string },
): Promise<Page<Candidate>> {
  const after = readCursor(query.cursor, searchKey);
  const found = await searchPlayers(ctx, searcherId, query, PAGE_SIZE + 1, after);
  const page = toPage(found, ({ candidate, score }) => [candidate.subscriber, score, candidate.id]);
  return { ...page, items: page.items.map(({ candidate }) => candidate) };
}

export async function countWiderRadii(
  ctx: Context,
  searcherId: string,
  sport: Sport,
): Promise<Page<WiderRadius>> {
  const counts = await countFurtherPlayers(ctx.db, searcherId, sport, {
    radiiKm: WIDER_RADII_KM,
    limit: MAX_COUNTED + 1,
  });
  if (!counts) throw new Refusal('search_needs_level');

  const items = counts.map(({ radiusKm, players }) => ({
    radiusKm,
    morePlayers: Math.min(players, MAX_COUNTED),
    capped: players > MAX_COUNTED,
  }));
  return { items, nextCursor: null };
}

export function nextLapse(ctx: Context): Promise<Date | null> {
  return findNextLapse(ctx.db);
}

/** A search is right without this. It only keeps the lapsed, whom a search reads apart, few. */
export function sweepLapsed(ctx: Context): Promise<void> {
  return refileLapsed(ctx.db, ctx.clock.now(), LAPSES_AT_ONCE);
}
