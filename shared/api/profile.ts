/** One's own profile. */
import { z } from 'zod';
import { MAX_SLOTS, NAME_LENGTH, RADIUS_KM } from '../constants/limits';
import { LOCALES } from '../constants/locales';
import { SPORTS } from '../constants/sports';
import {
  levelsProblem,
  MAX_PLACE_LENGTH,
  nameProblem,
  slotsProblem,
  tidyName,
  type ProfileProblem,
} from '../utils/profile';
import type { Endpoints, Held, Wire } from './endpoint';
import {
  boundedArray,
  boundedString,
  id,
  idParams,
  inputPoint,
  instant,
  level,
  page,
  point,
  refusing,
  slot,
  sport,
  text,
} from './fields';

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

/** A refinement from a rule that the forms apply too. */
function obeying<Value>(rule: (value: Value) => ProfileProblem | undefined) {
  return (value: Value, check: z.RefinementCtx<Value>): void => {
    const problem = rule(value);
    if (problem) check.addIssue({ code: 'custom', ...refusing(problem) });
  };
}

const profileEdit = z
  .object({
    displayName: boundedString(NAME_LENGTH.max, 'name_too_long')
      .overwrite(tidyName)
      .superRefine(obeying(nameProblem)),
    home: inputPoint.extend({ districtLabel: text(MAX_PLACE_LENGTH).optional() }),
    radiusKm: z.int().min(RADIUS_KM.min).max(RADIUS_KM.max),
    /** Also confirms being 18 or older. */
    acceptTerms: z.boolean().refine(Boolean, refusing('terms_required')),
    locale: z.enum(LOCALES),
    paused: z.boolean(),
  })
  .partial();
export type ProfileEdit = Held<typeof profileEdit>;

const chosenLevels = z
  .array(z.object({ sport, ladderIndex: z.int() }))
  .superRefine(obeying(levelsProblem));
const weeklySlots = z
  .array(slot.extend({ weekday: z.int().min(0).max(6) }))
  .superRefine(obeying(slotsProblem));

export const profileApi = {
  'GET /me': { summary: 'The signed-in user', access: 'account', response: me },
  'PATCH /me': {
    summary: 'Changes the given fields of the profile. A home is moved to a grid of about 1 km',
    access: 'member',
    body: profileEdit,
    response: me,
  },
  'PUT /me/levels': {
    summary: 'Replaces the sports played and their levels',
    access: 'member',
    body: z.object({ levels: boundedArray(SPORTS.length, chosenLevels) }),
    response: me,
  },
  'PUT /me/slots': {
    summary: 'Replaces the weekly availability',
    access: 'member',
    body: z.object({ slots: boundedArray(MAX_SLOTS, weeklySlots) }),
    response: me,
  },
  'POST /me/photo': {
    summary: 'Replaces the profile photo',
    access: 'member',
    encoding: 'photo',
    response: me,
  },
  'DELETE /me/photo': { summary: 'Removes the profile photo', access: 'member', response: me },
  'GET /photos/:id': {
    summary: 'A profile photo, at the address that `photoUrl` gives',
    access: 'public',
    params: idParams,
    document: 'image/jpeg',
  },
  'GET /ladders': {
    summary: 'The ranking ladder of each sport, weakest first',
    access: 'public',
    response: page(z.object({ sport, labels: z.array(z.string()) })),
  },
} as const satisfies Endpoints;
