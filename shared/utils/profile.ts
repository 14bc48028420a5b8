/** The rules of a profile, for the forms and for the server. Each names the first thing wrong. */
import { MAX_SLOTS, NAME_LENGTH } from '../constants/limits';
import { LADDERS } from '../constants/sports';
import type { profileProblems } from '../problems/profile';
import type { Level } from './sports';
import { characterCount, tidyLine } from './text';
import { DAY_MINUTES, type Slot } from './week';

export type ProfileProblem = keyof typeof profileProblems;
type ChosenLevel = Pick<Level, 'sport' | 'ladderIndex'>;

export const MAX_PLACE_LENGTH = 200;

/** What shows as nothing or turns text around. Joiners stay: Persian and emoji need them. */
const INVISIBLE = /[^\P{Cf}\u200c-\u200d]|[\u115f\u1160\u2800\u3164\uffa0]/gu;

export function tidyName(typed: string): string {
  return tidyLine(typed.replace(INVISIBLE, ''));
}

export function nameProblem(name: string): ProfileProblem | undefined {
  if (characterCount(name.replace(/\p{Cf}/gu, '')) < NAME_LENGTH.min) return 'name_too_short';
  if (characterCount(name) > NAME_LENGTH.max) return 'name_too_long';
  return /\p{L}/u.test(name) ? undefined : 'name_without_letter';
}

export function isOnLadder({ sport, ladderIndex }: ChosenLevel): boolean {
  return ladderIndex in LADDERS[sport];
}

export function levelsProblem(levels: readonly ChosenLevel[]): ProfileProblem | undefined {
  if (levels.length === 0) return 'no_sport';
  if (new Set(levels.map(({ sport }) => sport)).size < levels.length) return 'sport_repeated';
  return levels.every(isOnLadder) ? undefined : 'level_off_ladder';
}

function overlap(a: Slot, b: Slot): boolean {
  return a.weekday === b.weekday && a.startMinute < b.endMinute && b.startMinute < a.endMinute;
}

export function slotsProblem(slots: readonly Slot[]): ProfileProblem | undefined {
  if (slots.length > MAX_SLOTS) return 'too_many_slots';
  if (slots.some((slot) => slot.endMinute <= slot.startMinute)) return 'slot_ends_first';
  if (slots.some((slot) => slot.startMinute < 0 || slot.endMinute > DAY_MINUTES))
    return 'slot_outside_day';
  const clash = slots.some((a, index) => slots.slice(index + 1).some((b) => overlap(a, b)));
  return clash ? 'slots_overlap' : undefined;
}
