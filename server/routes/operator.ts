/** Routes for the back office. */
import type { operatorApi } from '@tamis/shared/api/operator';
import type { Operator } from '../services/callers';
import { listMoneyNeedingAttention } from '../services/money/operatorActions';
import { listActions, type Order } from '../services/operator/actionLog';
import {
  listDisputes,
  openCase,
  refundCase,
  resolveCase,
  retryCase,
} from '../services/operator/cases';
import { deletePlayer } from '../services/operator/deletion';
import { findPlayersByContact, readPlayerDetails } from '../services/operator/players';
import { closeReport, listReports, openReport } from '../services/operator/reports';
import {
  correctPlayerLevel,
  reinstatePlayer,
  removePlayerPhoto,
  suspendPlayer,
} from '../services/operator/sanctions';
import type { Handlers } from './handler';

function order<Body extends { note: string }>(call: {
  operator: Operator;
  params: { id: string };
  body: Body;
}): Order & Body {
  return { ...call.body, operator: call.operator, id: call.params.id };
}

export const operatorRoutes: Handlers<typeof operatorApi> = {
  'GET /admin/disputes': ({ ctx, query }) => listDisputes(ctx, query.cursor),
  'GET /admin/matches/:id': ({ ctx, params, locale }) => openCase(ctx, params.id, locale),
  'POST /admin/matches/:id/resolve': (call) => resolveCase(call.ctx, order(call)),
  'POST /admin/matches/:id/refund': (call) => refundCase(call.ctx, order(call)),
  'GET /admin/money': ({ ctx, query }) => listMoneyNeedingAttention(ctx, query.cursor),
  'POST /admin/matches/:id/retry': (call) => retryCase(call.ctx, order(call)),

  'GET /admin/reports': ({ ctx, query }) => listReports(ctx, query.cursor),
  'GET /admin/reports/:id': ({ ctx, params, locale }) => openReport(ctx, params.id, locale),
  'POST /admin/reports/:id/close': (call) => closeReport(call.ctx, order(call)),

  'GET /admin/players': ({ ctx, query }) => findPlayersByContact(ctx, query.contact),
  'GET /admin/players/:id': ({ ctx, params }) => readPlayerDetails(ctx, params.id),
  'POST /admin/players/:id/suspend': (call) => suspendPlayer(call.ctx, order(call)),
  'POST /admin/players/:id/reinstate': (call) => reinstatePlayer(call.ctx, order(call)),
  'POST /admin/players/:id/remove-photo': (call) => removePlayerPhoto(call.ctx, order(call)),
  'POST /admin/players/:id/level': (call) => correctPlayerLevel(call.ctx, order(call)),
  'POST /admin/players/:id/delete': (call) => deletePlayer(call.ctx, order(call)),

  'GET /admin/actions': ({ ctx, query }) => listActions(ctx, query),
};
