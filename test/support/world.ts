/** A real server of a test's own, on its own database, with a clock that moves only when told. */
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { advanceTimeTo } from '../../dev/server/advanceTime';
import { launchDevServer } from '../../dev/server/launch';
import { devSettings } from '../../dev/settings';
import { addOperator } from '../../server/services/operator/accounts';
import { createClient } from './client';
import { createDatabase } from './database';
import { insertSignedInPlayer } from './players';

/** 09:00 in Paris. */
const MONDAY_MORNING = new Date('2027-03-01T08:00:00Z');

export async function startWorld({ frozenAt = MONDAY_MORNING } = {}) {
  const database = await createDatabase();
  const logLevel = devSettings.logLevel ?? 'error';
  const server = await launchDevServer({ databaseUrl: database.url, frozenAt, logLevel });
  const { url, ctx, clock } = server;
  const after = ({ days = 0, hours = 0, minutes = 0, ms = 0 }) =>
    later(clock.now(), days * DAY + hours * HOUR + minutes * MINUTE + ms);

  return {
    ...server,
    db: ctx.db,
    databaseUrl: database.url,
    nobody: createClient(url),
    /** The instant that lies this far ahead, as the API takes it. */
    in: (span) => after(span).toISOString(),
    /** Moves the clock, running all that falls due. With no span, waits for queued work. */
    advance: (span = {}) => advanceTimeTo(ctx, clock, after(span)),

    /** An onboarded, signed-in player: by default a 15/5 in Paris 15e, free on weekday evenings. */
    async player(overrides) {
      const player = await insertSignedInPlayer(ctx, overrides);
      return { ...player, ...createClient(url, player) };
    },

    async operator(name = `Operator ${randomUUID().slice(0, 8)}`) {
      const token = await addOperator(ctx.db, name, clock.now());
      return { name, token, ...createClient(url, { token }) };
    },

    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
