/** Discover: the ranked list of players around one's home. */
import { z } from 'zod';
import { RADIUS_KM } from '../constants/limits';
import type { Endpoints, Wire } from './endpoint';
import { cents, cursor, id, level, page, point, role, slot, sport } from './fields';

export const candidate = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  districtLabel: z.string(),
  level,
  distanceKm: z.int(),
  pin: point,
  sharedSlots: z.array(slot),
  myRole: role,
  steps: z.int(),
  priceCents: cents,
  commissionCents: cents,
  subscriber: z.boolean(),
});
export type Candidate = Wire<typeof candidate>;

const whole = z.coerce.number<number>().int().nonnegative();

export const searchApi = {
  'GET /discover': {
    summary: 'Players within both radii: subscribers first, then by score',
    access: 'player',
    query: z.object({
      sport,
      minLevel: whole.max(99).optional(),
      maxLevel: whole.max(99).optional(),
      maxKm: whole.max(RADIUS_KM.max).optional(),
      weekday: whole.max(6).optional(),
      myRole: role.optional(),
      cursor,
    }),
    response: page(candidate),
  },
  'GET /discover/wider': {
    summary: 'How many more players each wider radius would find',
    access: 'player',
    query: z.object({ sport }),
    response: page(z.object({ radiusKm: z.int(), morePlayers: z.int(), capped: z.boolean() })),
  },
} as const satisfies Endpoints;
