/** Inserts onboarded players directly into the database. */
import { randomUUID } from 'node:crypto';
import { issueLastingToken } from '../../dev/demo/actor';
import { insertPlayer } from '../../dev/demo/insertPlayer';

export const PARIS_15 = { lat: 48.8412, lng: 2.3003, districtLabel: 'Paris 15e' };

export const WEEKDAY_EVENINGS = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  startMinute: 18 * 60,
  endMinute: 21 * 60,
}));

/** Returns the profile, with the player's `id` and an access `token`. */
export async function insertSignedInPlayer(ctx, overrides) {
  const profile = {
    email: `${randomUUID()}@tamis.test`,
    displayName: 'Camille',
    home: PARIS_15,
    radiusKm: 10,
    levels: { tennis: '15/5' },
    slots: WEEKDAY_EVENINGS,
    ...overrides,
  };
  const id = await ctx.db.transaction((tx) => insertPlayer(tx, profile, ctx.clock.now()));
  return { ...profile, id, token: await issueLastingToken(ctx, id) };
}
