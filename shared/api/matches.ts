/** Challenges, and the matches that they become. */
import { z } from 'zod';
import { MAX_VENUE_NOTE_LENGTH } from '../constants/limits';
import type { Endpoints, Wire } from './endpoint';
import {
  cents,
  cursor,
  duration,
  id,
  idParams,
  instant,
  page,
  partner,
  role,
  sport,
  text,
} from './fields';

export const matchState = z.enum([
  'draft',
  'proposed',
  'equal_level',
  'accepted',
  'declined',
  'cancelled',
  'expired',
  'awaiting_result',
  'completed',
  'disputed',
  'refunded',
]);

/** Where the Challenger's money stands. */
export const funding = z.enum([
  'none',
  'held',
  'renewal_refused',
  'lapsed',
  'released',
  'captured',
  'capture_refused',
  'refunded',
]);

const result = z.enum(['played', 'not_played']);

export const match = z.object({
  id,
  sport,
  challengerId: id,
  slicerId: id,
  proposerId: id,
  startAt: instant,
  durationMin: duration,
  venueNote: z.string().nullable(),
  courtBookerId: id.nullable(),
  priceCents: cents,
  commissionCents: cents,
  state: matchState,
  funding,
  challengerResult: result.nullable(),
  slicerResult: result.nullable(),
  lastReminderAt: instant.nullable(),
  createdAt: instant,
  myRole: role,
  partner,
  actions: z.array(
    z.enum(['authorize', 'accept', 'decline', 'cancel', 'remind', 'result', 'chat']),
  ),
});
export type Match = Wire<typeof match>;
export type MatchState = Wire<typeof matchState>;
export type Funding = Wire<typeof funding>;

const onMatch = { access: 'participant', params: idParams, response: match } as const;

export const matchesApi = {
  'POST /matches': {
    summary: 'Sends a challenge, or drafts it while a paying sender has no hold',
    access: 'player',
    body: z.object({
      clientId: id,
      opponentId: id,
      sport,
      startAt: instant,
      durationMin: duration,
      venueNote: text(MAX_VENUE_NOTE_LENGTH).nullish(),
      courtBooker: z.enum(['me', 'partner']).optional(),
      expectedPriceCents: cents,
      expectedRole: role,
    }),
    response: match,
  },
  'GET /matches': {
    summary: 'One’s matches, all of them or one section',
    access: 'player',
    query: z.object({ section: z.enum(['incoming', 'upcoming', 'past']).optional(), cursor }),
    response: page(match),
  },
  'GET /matches/waiting': {
    summary: 'How many matches wait for the player to act',
    access: 'player',
    response: z.object({ count: z.int() }),
  },
  'GET /matches/:id': { ...onMatch, summary: 'One match' },
  'POST /matches/:id/accept': { ...onMatch, summary: 'Accepts a challenge' },
  'POST /matches/:id/decline': { ...onMatch, summary: 'Declines a challenge' },
  'POST /matches/:id/remind': { ...onMatch, summary: 'Reminds the partner' },
  'POST /matches/:id/cancel': {
    ...onMatch,
    summary: 'Withdraws a challenge or cancels a match',
    body: z.object({ expectedFeeCents: cents.default(0) }),
  },
  'POST /matches/:id/result': {
    ...onMatch,
    summary: 'Says whether the match was played',
    body: z.object({ result }),
  },
} as const satisfies Endpoints;
