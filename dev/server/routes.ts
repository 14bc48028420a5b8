/** The routes under /dev. */
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import express, { Router } from 'express';
import { z } from 'zod';
import { answerErrors } from '../../server/middleware/errors';
import { parseInput } from '../../server/rules/input';
import type { Context } from '../../server/services/context';
import { LOGINS, OPERATOR_TOKEN } from '../demo/logins';
import { advanceTimeTo } from './advanceTime';
import type { DevClock } from './clock';
import { devPage } from './page';

const A_YEAR_OF_MINUTES = 366 * 24 * 60;
const advance = z.object({ advanceMinutes: z.coerce.number().min(0).max(A_YEAR_OF_MINUTES) });

export function devRoutes(ctx: Context, clock: DevClock): Router {
  return Router()
    .get('/', async (_request, response) => {
      response.send(await devPage(ctx));
    })
    .get('/logins', (_request, response) => {
      const players = Object.values(LOGINS).map(({ email }) => ({ email }));
      response.json({ players, operatorToken: OPERATOR_TOKEN });
    })
    .post('/clock', express.json(), async (request, response) => {
      const { advanceMinutes } = parseInput(advance, request.body, 'en');
      await advanceTimeTo(ctx, clock, later(clock.now(), Math.round(advanceMinutes * MINUTE)));
      response.json({ now: clock.now() });
    })
    .use(answerErrors(ctx.log));
}
