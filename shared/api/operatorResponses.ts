/** The response schemas of the operator routes: cases, reports, players and the action log. */
import { z } from 'zod';
import { message } from './chat';
import { cents, duration, id, instant, level, sport } from './fields';
import { funding, match, matchState } from './matches';
import { matchMoney } from './money';
import { reportReason } from './safety';

export const outcome = z.enum(['pay', 'refund']);
export const verdict = z.enum(['upheld', 'dismissed']);

/** A deleted player has no name. */
const named = z.object({ id, displayName: z.string().nullable() });

export const caseSummary = z.object({
  id,
  sport,
  state: matchState,
  /** The transition that led to the state, and when it fired. */
  reason: z.string().nullable(),
  stateSince: instant,
  startAt: instant,
  durationMin: duration,
  venueNote: z.string().nullable(),
  priceCents: cents,
  commissionCents: cents,
  funding,
  challenger: named,
  slicer: named,
  challengerResult: match.shape.challengerResult,
  slicerResult: match.shape.slicerResult,
});

export const report = z.object({
  id,
  reporter: named,
  reported: named,
  matchId: id.nullable(),
  reason: reportReason,
  urgent: z.boolean(),
  note: z.string(),
  holdsPayout: z.boolean(),
  createdAt: instant,
  closedAt: instant.nullable(),
  verdict: verdict.nullable(),
  outcome: outcome.nullable(),
});

export const loggedAction = z.object({
  id: z.int(),
  operator: z.string(),
  action: z.enum([
    'resolve',
    'refund',
    'retry',
    'close_report',
    'suspend',
    'reinstate',
    'remove_photo',
    'correct_level',
    'delete_account',
  ]),
  matchId: id.nullable(),
  playerId: id.nullable(),
  details: z.record(z.string(), z.string()),
  note: z.string(),
  at: instant,
});

export const playerSummary = named.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  photoUrl: z.string().nullable(),
  districtLabel: z.string().nullable(),
  createdAt: instant,
  lastActiveAt: instant,
  suspendedAt: instant.nullable(),
  deletedAt: instant.nullable(),
  levels: z.array(level),
  levelChanges: z.array(z.object({ sport, from: z.string(), to: z.string(), changedAt: instant })),
  /** By sport. The last three count what partners said of the player's level. */
  conduct: z.array(
    z.object({
      sport,
      played: z.int(),
      lateCancels: z.int(),
      noShows: z.int(),
      levelWeaker: z.int(),
      levelAsStated: z.int(),
      levelStronger: z.int(),
    }),
  ),
  /** Of their last 50 matches. */
  recentDisputes: z.int(),
  reportsReceived: z.int(),
  reportsUpheld: z.int(),
  reportsFiled: z.int(),
  blockedBy: z.int(),
});

export const matchCase = caseSummary.extend({
  challenger: playerSummary,
  slicer: playerSummary,
  timeline: z.array(
    z.object({
      event: z.string(),
      fromState: z.string().nullable(),
      toState: z.string(),
      actorId: id.nullable(),
      at: instant,
    }),
  ),
  statements: z.array(z.object({ userId: id, body: z.string() })),
  chat: z.array(message),
  money: matchMoney,
  reports: z.array(report),
  actions: z.array(loggedAction),
});

export const reportCase = report.extend({
  reporter: playerSummary,
  reported: playerSummary,
  /** The chat of the report's match and the pair's latest ones, oldest message first. */
  chat: z.array(message),
});

/** Each list holds the latest 20. */
export const playerDetails = playerSummary.extend({
  matches: z.array(caseSummary),
  reports: z.array(report),
  actions: z.array(loggedAction),
});
