/** The back office. Every action takes a note, which is logged and never shown to a player. */
import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { cursor, id, idParams, page, requiredText, sport } from './fields';
import { moneyAttention } from './money';
import {
  caseSummary,
  loggedAction,
  matchCase,
  outcome,
  playerDetails,
  playerSummary,
  report,
  reportCase,
  verdict,
} from './operatorResponses';

const noted = z.object({ note: requiredText(2000) });
/** `changed` is false for a repeat, which does nothing. */
const done = { changed: z.boolean() };

export const closing = noted.extend({ verdict, outcome: outcome.optional() });

const queue = { access: 'operator', query: z.object({ cursor }) } as const;
const one = { access: 'operator', params: idParams } as const;
const onMatch = { ...one, body: noted, response: caseSummary.extend(done) };
const onPlayer = { ...one, body: noted, response: playerSummary.extend(done) };

export const operatorApi = {
  'GET /admin/disputes': {
    ...queue,
    summary: 'Open disputes, the oldest first',
    response: page(caseSummary),
  },
  'GET /admin/matches/:id': {
    ...one,
    summary: 'One case: its timeline, chat, statements, money and both players’ records',
    response: matchCase,
  },
  'POST /admin/matches/:id/resolve': {
    ...onMatch,
    summary: 'Ends a dispute by paying the Slicer or refunding the Challenger',
    body: noted.extend({ outcome }),
  },
  'POST /admin/matches/:id/refund': {
    ...onMatch,
    summary: 'Refunds a completed match or a late-cancel fee',
  },
  'GET /admin/money': {
    ...queue,
    summary: 'Money that needs attention',
    response: page(moneyAttention),
  },
  'POST /admin/matches/:id/retry': {
    ...onMatch,
    summary: 'Tries a match’s failed payment step again',
  },

  'GET /admin/reports': {
    ...queue,
    summary: 'Open reports: the urgent ones, then the rest, each from the oldest',
    response: page(report),
  },
  'GET /admin/reports/:id': {
    ...one,
    summary: 'One report, with both players’ records and their chat',
    response: reportCase,
  },
  'POST /admin/reports/:id/close': {
    ...one,
    summary: 'Closes a report. If it holds a payout, `outcome` says whether to pay or refund it',
    body: closing,
    response: report.extend(done),
  },

  'GET /admin/players': {
    summary: 'Finds a player by email address or phone number',
    access: 'operator',
    query: z.object({ contact: requiredText(254) }),
    response: page(playerSummary),
  },
  'GET /admin/players/:id': {
    ...one,
    summary: 'A player’s record, with their latest matches, reports and sanctions',
    response: playerDetails,
  },
  'POST /admin/players/:id/suspend': {
    ...onPlayer,
    summary: 'Suspends a player, and closes their sockets, open proposals and coming matches',
  },
  'POST /admin/players/:id/reinstate': { ...onPlayer, summary: 'Lifts a suspension' },
  'POST /admin/players/:id/remove-photo': { ...onPlayer, summary: 'Removes a profile photo' },
  'POST /admin/players/:id/level': {
    ...onPlayer,
    summary: 'Corrects a level',
    body: noted.extend({ sport, ladderIndex: z.int32() }),
  },
  'POST /admin/players/:id/delete': {
    ...onPlayer,
    summary: 'Deletes an account at its owner’s request, by the same rules as in the app',
  },

  'GET /admin/actions': {
    summary: 'The log of what operators did, the latest first',
    access: 'operator',
    query: z.object({ cursor, matchId: id.optional(), playerId: id.optional() }),
    response: page(loggedAction),
  },
} as const satisfies Endpoints;
