/** Rules for the admin routes. */
import sql from 'sql-template-tag';
import { createPaidMatch, OPERATOR_NOTE } from '../support/fixture';
import { targetDisputedMatch, targetNewPlayer } from './targets';

function targetPaidMatch(state, body) {
  return async (world) => ({ params: { id: (await createPaidMatch(world, state)).id }, body });
}

function targetNewReport(body) {
  return async (world) => {
    const reporter = await world.player();
    await reporter.post(`/players/${world.callers.slicer.id}/report`, { reason: 'scam' });
    const { id } = await world.db.one(
      sql`select id from reports where reporter_id = ${reporter.id}`,
    );
    return { params: { id }, body };
  };
}

export const operatorRules = {
  'GET /admin/disputes': {},
  'GET /admin/money': {},
  'GET /admin/matches/:id': { buildRequest: targetDisputedMatch() },
  'POST /admin/matches/:id/resolve': {
    buildRequest: targetPaidMatch('disputed', { ...OPERATOR_NOTE, outcome: 'pay' }),
  },
  'POST /admin/matches/:id/refund': { buildRequest: targetPaidMatch('completed', OPERATOR_NOTE) },
  'POST /admin/matches/:id/retry': { buildRequest: targetDisputedMatch(OPERATOR_NOTE) },

  'GET /admin/reports': {},
  'GET /admin/reports/:id': { buildRequest: targetNewReport() },
  'POST /admin/reports/:id/close': {
    buildRequest: targetNewReport({ ...OPERATOR_NOTE, verdict: 'dismissed' }),
  },

  'GET /admin/players': {
    buildRequest: ({ callers }) => ({ query: { contact: callers.slicer.email } }),
  },
  'GET /admin/players/:id': {
    buildRequest: ({ callers }) => ({ params: { id: callers.slicer.id } }),
  },
  'POST /admin/players/:id/suspend': { buildRequest: targetNewPlayer(OPERATOR_NOTE) },
  'POST /admin/players/:id/reinstate': { buildRequest: targetNewPlayer(OPERATOR_NOTE) },
  'POST /admin/players/:id/remove-photo': { buildRequest: targetNewPlayer(OPERATOR_NOTE) },
  'POST /admin/players/:id/delete': { buildRequest: targetNewPlayer(OPERATOR_NOTE) },
  'POST /admin/players/:id/level': {
    buildRequest: targetNewPlayer({ ...OPERATOR_NOTE, sport: 'tennis', ladderIndex: 3 }),
  },
  'GET /admin/actions': {},
};
