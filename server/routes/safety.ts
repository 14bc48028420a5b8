/** Routes for blocks and reports. */
import type { safetyApi } from '@tamis/shared/api/safety';
import {
  blockPlayer,
  listBlockedPlayers,
  readBlock,
  unblockPlayer,
} from '../services/safety/blocks';
import { cancelAndReport, readHeldFee, reportPlayer } from '../services/safety/reports';
import type { Handlers } from './handler';

export const safetyRoutes: Handlers<typeof safetyApi> = {
  'GET /players/:id/block': ({ ctx, caller, params }) => readBlock(ctx, caller.id, params.id),
  'PUT /players/:id/block': ({ ctx, caller, params }) => blockPlayer(ctx, caller.id, params.id),
  'DELETE /players/:id/block': ({ ctx, caller, params }) =>
    unblockPlayer(ctx, caller.id, params.id),
  'GET /me/blocks': ({ ctx, caller, query }) => listBlockedPlayers(ctx, caller, query.cursor),
  'POST /players/:id/report': ({ ctx, caller, params, body }) =>
    reportPlayer(ctx, caller.id, params.id, body),
  'GET /matches/:id/held-fee': ({ ctx, caller, params }) => readHeldFee(ctx, caller.id, params.id),
  'POST /matches/:id/cancel-and-report': ({ ctx, caller, params, body }) =>
    cancelAndReport(ctx, caller, params.id, body),
};
