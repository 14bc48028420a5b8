/** One's own profile. */
import { z } from 'zod';
import { RADIUS_KM } from '../constants/limits';
import { LOCALES } from '../constants/locales';
import type { Endpoints, Held, Wire } from './endpoint';
import { id, instant, level, page, point, slot, sport, storable } from './fields';

export const me = z.object({
  id,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  displayName: z.string().nullable(),
  photoUrl: z.string().nullable(),
  home: point.extend({ districtLabel: z.string() }).nullable(),
  timeZone: z.string(),
  radiusKm: z.int(),
  levels: z.array(level),
  slots: z.array(slot),
  locale: z.enum(LOCALES),
  termsAccepted: z.boolean(),
  onboarded: z.boolean(),
  subscriber: z.boolean(),
  paused: z.boolean(),
  suspended: z.boolean(),
  createdAt: instant,
});
export type Me = Wire<typeof me>;
export type HeldMe = Held<typeof me>;

export const profileApi = {
  'GET /me': { summary: 'The signed-in user', access: 'account', response: me },
  'PATCH /me': {
    summary: 'Changes the given fields of the profile',
    access: 'member',
    body: z
      .object({
        displayName: storable,
        home: point.extend({ districtLabel: storable.optional() }),
        radiusKm: z.int().min(RADIUS_KM.min).max(RADIUS_KM.max),
        acceptTerms: z.literal(true),
        locale: z.enum(LOCALES),
        paused: z.boolean(),
      })
      .partial(),
    response: me,
  },
  'PUT /me/levels': {
    summary: 'Replaces the sports played and their levels',
    access: 'member',
    body: z.object({ levels: z.array(z.object({ sport, ladderIndex: z.int() })) }),
    response: me,
  },
  'PUT /me/slots': {
    summary: 'Replaces the weekly availability',
    access: 'member',
    body: z.object({ slots: z.array(slot) }),
    response: me,
  },
  'POST /me/photo': {
    summary: 'Replaces the profile photo',
    access: 'member',
    encoding: 'photo',
    response: me,
  },
  'GET /ladders': {
    summary: 'The ranking ladder of each sport, weakest first',
    access: 'public',
    response: page(z.object({ sport, labels: z.array(z.string()) })),
  },
} as const satisfies Endpoints;
