/** The four questions that a new player answers. */
import type { Me } from '@tamis/shared/api/profile';

export const STEPS = ['identity', 'levels', 'area', 'week'] as const;
export type Step = (typeof STEPS)[number];

/** Each step is saved as it is left, so the profile itself tells where to resume. */
export function firstUnanswered(me: Me): Step {
  if (me.displayName === null || !me.termsAccepted) return 'identity';
  if (me.levels.length === 0) return 'levels';
  return me.home ? 'week' : 'area';
}
