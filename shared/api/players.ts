/** Other players: their profile, the price of playing them, and when both are free. */
import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint';
import { cents, duration, id, idParams, instant, level, page, role, slot, sport } from './fields';

export const player = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  districtLabel: z.string(),
  levels: z.array(level),
  slots: z.array(slot),
  sharedSlots: z.array(slot),
  matchesPlayed: z.int(),
  subscriber: z.boolean(),
});
export type Player = Wire<typeof player>;

const quote = z.object({ myRole: role, steps: z.int(), priceCents: cents, commissionCents: cents });
export type Quote = Wire<typeof quote>;

export const playersApi = {
  'GET /players/:id': {
    summary: 'A public profile',
    access: 'player',
    params: idParams,
    response: player,
  },
  'GET /players/:id/quote': {
    summary: 'The roles and the price of a match with this player',
    access: 'player',
    params: idParams,
    query: z.object({ sport }),
    response: quote,
  },
  'GET /players/:id/times': {
    summary: 'The next starts that both have free, each with the longest match that fits',
    access: 'player',
    params: idParams,
    response: page(z.object({ startAt: instant, durationMin: duration })),
  },
} as const satisfies Endpoints;
