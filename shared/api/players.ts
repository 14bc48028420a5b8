/** Other players: their profile, the price of playing them, when both are free, and matchmaking. */
import { z } from 'zod';
import type { Endpoints, Wire } from './endpoint';
import { cents, duration, id, idParams, instant, level, page, role, slot, sport } from './fields';
import { candidate } from './search';

const quote = z.object({ myRole: role, steps: z.int(), priceCents: cents, commissionCents: cents });
export type Quote = Wire<typeof quote>;

export const trust = z.object({
  /** For each sport whose level changed in the last 30 days, the furthest level that it left. */
  levelChanges: z.array(z.object({ from: level, changedAt: instant })),
  /** What partners answered to "level as stated?". */
  levelAnswers: z.array(z.object({ sport, weaker: z.int(), asStated: z.int(), stronger: z.int() })),
  lateCancels: z.int(),
  noShows: z.int(),
  /** Of the matches that the player was expected at. Null before the first. */
  turnsUpPercent: z.int().nullable(),
  lastActive: z.enum(['today', 'this_week', 'this_month', 'earlier']),
});
export type Trust = Wire<typeof trust>;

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
  paused: z.boolean(),
  /** One for each sport in which the reader could challenge them. */
  quotes: z.array(quote.extend({ sport })),
  trust,
});
export type Player = Wire<typeof player>;

const time = z.object({ startAt: instant, durationMin: duration });

export const suggestion = time.extend({ player: candidate, reasons: z.array(z.string()) });
export type Suggestion = Wire<typeof suggestion>;

export const matchmakingExport = z.object({
  joinAlerts: z.array(sport),
  dismissedProposals: z.array(z.object({ playerId: id, dismissedAt: instant })),
});

const joinAlerts = z.object({ sports: z.array(sport) });
const onJoinAlert = {
  access: 'player',
  params: z.object({ sport }),
  response: joinAlerts,
} as const;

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
    response: page(time),
  },
  'GET /suggestions': {
    summary: 'A few partners, each with a time that both have free',
    access: 'player',
    query: z.object({ sport }),
    response: page(suggestion),
  },
  'POST /suggestions/:id/dismiss': {
    summary: 'Stops proposing this player for 60 days',
    access: 'player',
    params: idParams,
  },
  'GET /me/join-alerts': {
    summary: 'The sports in which one waits for a new player nearby',
    access: 'player',
    response: joinAlerts,
  },
  'PUT /me/join-alerts/:sport': {
    ...onJoinAlert,
    summary: 'Asks for one push, when the next player comes within reach',
  },
  'DELETE /me/join-alerts/:sport': { ...onJoinAlert, summary: 'Stops waiting for a new player' },
} as const satisfies Endpoints;
