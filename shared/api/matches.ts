/** Challenges, and the matches that they become. */
import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, MAX_VENUE_NOTE_LENGTH } from '../constants/limits';
import type { Endpoints, Wire } from './endpoint';
import {
  cents,
  cursor,
  duration,
  id,
  idParams,
  instant,
  level,
  page,
  partner,
  requiredText,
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
const levelAnswer = z.enum(['weaker', 'as_stated', 'stronger']);
const section = z.enum(['incoming', 'upcoming', 'past']);

/** With `authorize` beside it, `accept` needs the card hold first. */
const action = z.enum([
  'authorize',
  'accept',
  'decline',
  'cancel',
  'remind',
  'chat',
  'book_court',
  'change',
  'answer_change',
  'withdraw_change',
  'result',
  'no_show',
  'statement',
  'concede',
  'rate_level',
  'play_again',
]);

/** Why a match ended, or is in dispute. */
const cause = z.enum([
  'unanswered',
  'declined',
  'withdrawn',
  'closed',
  'cancelled',
  'cancelled_with_fee',
  'called_off',
  'stopped',
  'hold_lapsed',
  'played',
  'not_played',
  'disagreement',
  'no_show',
  'refunded',
]);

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
  /** The card hold. Only the Challenger reads it. */
  paymentIntentId: z.string().nullable(),
  lastReminderAt: instant.nullable(),
  createdAt: instant,

  myRole: role,
  partner,
  myLevel: level,
  partnerLevel: level,
  myResult: result.nullable(),
  partnerResult: result.nullable(),
  myLevelAnswer: levelAnswer.nullable(),
  actions: z.array(action),
  /** When time alone next changes any of this. */
  changesAt: instant.nullable(),
  /** When a draft, a challenge, the wait for results or a free dispute ends by itself. */
  expiresAt: instant.nullable(),
  /** Set for a player who has a fee to fear. From this instant on, cancelling is late. */
  freeCancelUntil: instant.nullable(),
  cancelFeeCents: cents,
  /** Cancelling now would count against the reader's record. */
  cancelIsLate: z.boolean(),
  /** Set while only the reminder limit stands in the way of a reminder. */
  nextReminderAt: instant.nullable(),
  change: z
    .object({
      number: z.int(),
      kind: z.enum(['reschedule', 'call_off']),
      startAt: instant.nullable(),
      askedBy: id,
    })
    .nullable(),
  cause: cause.nullable(),
  causedBy: id.nullable(),
  dispute: z
    .object({
      myStatement: z.string().nullable(),
      partnerStatement: z.string().nullable(),
      /** How the match would end if the reader conceded. */
      concession: cause,
    })
    .nullable(),
});
export type Match = Wire<typeof match>;
export type MatchState = Wire<typeof matchState>;
export type MatchAction = Wire<typeof action>;
export type MatchCause = Wire<typeof cause>;
export type MatchResult = Wire<typeof result>;
export type MatchSection = Wire<typeof section>;
export type LevelAnswer = Wire<typeof levelAnswer>;
export type Funding = Wire<typeof funding>;

export const challenge = z.object({
  clientId: id,
  opponentId: id,
  sport,
  startAt: instant,
  durationMin: duration,
  venueNote: text(MAX_VENUE_NOTE_LENGTH).nullish(),
  courtBooker: z.enum(['me', 'partner']).optional(),
  expectedPriceCents: cents,
  expectedRole: role,
});

const onMatch = { access: 'participant', params: idParams, response: match } as const;

/** With the number of the request that the player saw, a newer one is never answered unread. */
const changeAnswer = z.object({ number: z.int32().optional() });

export const matchesApi = {
  'POST /matches': {
    summary: 'Sends a challenge, or drafts it while a paying sender has no hold',
    access: 'player',
    body: challenge,
    response: match,
  },
  'GET /matches': {
    summary: 'One’s matches, all of them or one section',
    access: 'player',
    query: z.object({ section: section.optional(), cursor }),
    response: page(match),
  },
  'GET /matches/waiting': {
    summary: 'How many matches wait for the player to act, in all and by section',
    access: 'player',
    response: z.object({ count: z.int(), incoming: z.int(), upcoming: z.int(), past: z.int() }),
  },
  'GET /matches/:id': { ...onMatch, summary: 'One match' },
  'POST /matches/:id/accept': { ...onMatch, summary: 'Accepts a challenge' },
  'POST /matches/:id/decline': { ...onMatch, summary: 'Declines a challenge' },
  'POST /matches/:id/remind': { ...onMatch, summary: 'Reminds the partner' },
  'POST /matches/:id/court': { ...onMatch, summary: 'Takes on booking the court' },
  'POST /matches/:id/cancel': {
    ...onMatch,
    summary: 'Withdraws a challenge or cancels a match',
    body: z.object({ expectedFeeCents: cents.default(0) }),
  },
  'POST /matches/:id/change': {
    ...onMatch,
    summary: 'Asks to move an accepted match, or to call it off without a fee',
    body: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('call_off') }),
      z.object({ kind: z.literal('reschedule'), startAt: instant }),
    ]),
  },
  'POST /matches/:id/change/accept': {
    ...onMatch,
    summary: 'Agrees to the partner’s change of plan',
    body: changeAnswer,
  },
  'POST /matches/:id/change/decline': {
    ...onMatch,
    summary: 'Declines the partner’s change of plan, or withdraws one’s own',
    body: changeAnswer,
  },
  'POST /matches/:id/result': {
    ...onMatch,
    summary: 'Says whether the match was played',
    body: z.object({ result }),
  },
  'POST /matches/:id/no-show': {
    ...onMatch,
    summary: 'The Slicer says that the Challenger never came, which opens a dispute',
  },
  'POST /matches/:id/statement': {
    ...onMatch,
    summary: 'Gives or rewrites one’s side of a dispute',
    body: z.object({ statement: requiredText(MAX_MESSAGE_LENGTH) }),
  },
  'POST /matches/:id/concede': { ...onMatch, summary: 'Ends a dispute in the partner’s favour' },
  'POST /matches/:id/level-answer': {
    ...onMatch,
    summary: 'Says whether the partner’s level was as stated',
    body: z.object({ answer: levelAnswer }),
  },
} as const satisfies Endpoints;
