/** A real server of a test's own, on its own database, with a clock that moves only when told. */
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import sql from 'sql-template-tag';
import { issueLastingToken } from '../../dev/demo/actor';
import { insertPlayer } from '../../dev/demo/insertPlayer';
import { advanceTimeTo } from '../../dev/server/advanceTime';
import { launchDevServer } from '../../dev/server/launch';
import { devSettings } from '../../dev/settings';
import { hashSecret, newSecret } from '../../server/rules/secrets';
import { createClient } from './client';
import { createDatabase } from './database';

/** 09:00 in Paris. */
const MONDAY_MORNING = new Date('2027-03-01T08:00:00Z');

export const PARIS_15 = { lat: 48.8412, lng: 2.3003, districtLabel: 'Paris 15e' };
export const WEEKDAY_EVENINGS = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  startMinute: 18 * 60,
  endMinute: 21 * 60,
}));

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
    async player(sketch = {}) {
      const player = {
        email: `${randomUUID()}@tamis.test`,
        displayName: 'Camille',
        home: PARIS_15,
        radiusKm: 10,
        levels: { tennis: '15/5' },
        slots: WEEKDAY_EVENINGS,
        ...sketch,
      };
      const id = await ctx.db.transaction((tx) => insertPlayer(tx, player, clock.now()));
      const token = await issueLastingToken(ctx, id);
      return { ...player, id, token, ...createClient(url, { token, locale: player.locale }) };
    },

    async operator(name = `Operator ${randomUUID().slice(0, 8)}`) {
      const token = newSecret();
      await ctx.db.run(sql`
        insert into operators (name, token_hash, created_at)
        values (${name}, ${hashSecret(token)}, ${clock.now()})`);
      return { name, token, ...createClient(url, { token }) };
    },

    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
