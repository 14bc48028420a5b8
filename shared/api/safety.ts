/** Blocking and reporting another player, who is told of neither. */
import { z } from 'zod';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS } from '../constants/reports';
import type { Endpoints } from './endpoint';
import { cents, cursor, id, idParams, instant, page, partner, text } from './fields';
import { match } from './matches';

export const reportReason = z.enum(REPORT_REASONS);

export const complaint = z.object({
  reason: reportReason,
  note: text(MAX_REPORT_NOTE_LENGTH).default(''),
  /** Blocks the player in the same step. */
  block: z.boolean().default(false),
});

export const blockStatus = z.object({
  /** Whether the caller has blocked this player. It never tells the reverse. */
  blocked: z.boolean(),
  /** The pair's next accepted match, which a block leaves standing. */
  nextMatch: z.object({ id, startAt: instant }).nullable(),
});

export const blockedPlayer = partner.extend({ blockedAt: instant });

export const safetyExport = z.object({
  blocks: z.array(z.object({ playerId: id, blockedAt: instant })),
  reports: z.array(
    z.object({ playerId: id, reason: reportReason, note: z.string(), createdAt: instant }),
  ),
});

const onPlayer = { access: 'player', params: idParams } as const;

export const safetyApi = {
  'GET /players/:id/block': {
    ...onPlayer,
    summary: 'Whether one has blocked this player',
    response: blockStatus,
  },
  'PUT /players/:id/block': {
    ...onPlayer,
    summary: 'Hides each from the other, stops messages and challenges, and closes open proposals',
  },
  'DELETE /players/:id/block': { ...onPlayer, summary: 'Lifts one’s own block' },
  'GET /me/blocks': {
    summary: 'The players that one has blocked, latest first',
    access: 'player',
    query: z.object({ cursor }),
    response: page(blockedPlayer),
  },
  'POST /players/:id/report': {
    ...onPlayer,
    summary: 'Reports a player to the operator',
    body: complaint.extend({ matchId: id.optional() }),
  },
  'GET /matches/:id/held-fee': {
    summary: 'Whether one’s own report still holds this match’s late fee',
    access: 'player',
    params: idParams,
    response: z.object({ held: z.boolean() }),
  },
  'POST /matches/:id/cancel-and-report': {
    summary: 'Cancels at the usual fee, reports the partner, and holds any payout for the operator',
    access: 'participant',
    params: idParams,
    body: complaint.extend({ expectedFeeCents: cents.default(0) }),
    response: match,
  },
} as const satisfies Endpoints;
