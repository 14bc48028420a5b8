/** The fields that several subjects of the contract share. */
import { z } from 'zod';
import { MATCH_DURATIONS } from '../constants/limits';
import { SPORTS } from '../constants/sports';
import type { ProblemCode } from '../problems';
import type { ProblemValues } from '../problems/problem';
import { characterCount, isStorable, tidyText } from '../utils/text';
import type { Wire } from './endpoint';

export interface NamedProblem {
  code: ProblemCode;
  values?: ProblemValues;
}

/** Makes a failed refinement answer with one of our own problems. */
export function refusing(code: ProblemCode, values?: ProblemValues): { params: NamedProblem } {
  return { params: { code, values } };
}

/** Every string that comes in starts from this one. */
export const storable = z.string().refine(isStorable, refusing('unstorable_text'));

/** Leaves room for surrogate pairs, decomposed accents and surrounding whitespace. */
const CODE_UNITS_PER_CHARACTER = 4;

/**
 * The base of every string that is normalized. Unicode normalization takes quadratic time on a run
 * of combining marks, so a string far longer than `maxCharacters` fails with `code` beforehand.
 */
export function boundedString(maxCharacters: number, code: ProblemCode): z.ZodString {
  return storable.refine((value) => value.length <= maxCharacters * CODE_UNITS_PER_CHARACTER, {
    ...refusing(code, { max: maxCharacters }),
    abort: true,
  });
}

/**
 * Passes at most `maxItems + 1` items to `schema`, which must reject more than `maxItems`.
 * Otherwise zod would build an issue for each item of an oversized array.
 */
export function boundedArray<Item extends z.ZodType>(
  maxItems: number,
  schema: z.ZodArray<Item>,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (items: z.input<Item>[]) => (Array.isArray(items) ? items.slice(0, maxItems + 1) : items),
    schema,
  );
}

/** Text that a person typed, tidied. It may be empty. */
export function text(max: number): z.ZodString {
  return boundedString(max, 'text_too_long')
    .overwrite(tidyText)
    .refine((value) => characterCount(value) <= max, refusing('text_too_long', { max }));
}

export function requiredText(max: number): z.ZodString {
  return text(max).refine((value) => value !== '', refusing('text_empty'));
}

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true }).transform((iso) => new Date(iso));
export const cents = z.int32().nonnegative();
export const sport = z.enum(SPORTS);
export const role = z.enum(['challenger', 'slicer', 'equal']);
export const duration = z.literal(MATCH_DURATIONS);
export const cursor = z
  .string()
  .refine((value) => value.length <= 300, refusing('invalid_cursor'))
  .optional();

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/** Seven decimals are about 1 cm. A value such as 1e-300 would underflow in SQL distance formulas. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(7));
}

/** A position in a request. */
export const inputPoint = z.object({
  lat: point.shape.lat.overwrite(roundDegrees),
  lng: point.shape.lng.overwrite(roundDegrees),
});

export const level = z.object({ sport, ladderIndex: z.int(), label: z.string() });
export const slot = z.object({ weekday: z.int(), startMinute: z.int(), endMinute: z.int() });

/** The other player, wherever one is named. */
export const partner = z.object({
  id,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  deleted: z.boolean(),
});

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
export type Role = Wire<typeof role>;
export type Point = Wire<typeof point>;
export type Partner = Wire<typeof partner>;
