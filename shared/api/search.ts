/** Discover: the ranked list of players around one's home. */
import { z } from 'zod';
import { RADIUS_KM } from '../constants/limits';
import type { Endpoints, Held, Wire } from './endpoint';
import { cents, cursor, id, level, page, point, role, slot, sport } from './fields';

export const candidate = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  districtLabel: z.string(),
  level,
  distanceKm: z.int(),
  pin: point,
  sharedSlots: z.array(slot),
  myRole: role,
  steps: z.int(),
  priceCents: cents,
  commissionCents: cents,
  subscriber: z.boolean(),
});
export type Candidate = Wire<typeof candidate>;

const widerRadius = z.object({ radiusKm: z.int(), morePlayers: z.int(), capped: z.boolean() });
export type WiderRadius = Wire<typeof widerRadius>;

/** A filter left blank is no filter, where plain coercion would read it as 0. */
function wholeUpTo(max: number): z.ZodOptional<z.ZodType<number | undefined, number>> {
  const blankless = (sent: number): number | undefined => (String(sent).trim() ? sent : undefined);
  return z.preprocess(blankless, z.coerce.number().int().min(0).max(max).optional()).optional();
}

const filters = z.object({
  sport,
  minLevel: wholeUpTo(99),
  maxLevel: wholeUpTo(99),
  maxKm: wholeUpTo(RADIUS_KM.max),
  weekday: wholeUpTo(6),
  /** By the money: `equal` keeps every free match, and the other two only those with a price. */
  myRole: role.optional(),
});
export type SearchFilters = Held<typeof filters>;

export const searchApi = {
  'GET /discover': {
    summary: 'Players within both radii: subscribers first, then by score',
    access: 'player',
    query: filters.extend({ cursor }),
    response: page(candidate),
  },
  'GET /discover/wider': {
    summary: 'How many more players each wider radius would find',
    access: 'player',
    query: z.object({ sport }),
    response: page(widerRadius),
  },
} as const satisfies Endpoints;
