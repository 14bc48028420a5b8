/** Navigation that takes parameters or a fallback, so that each call site does it the same way. */
import type { Candidate } from '@tamis/shared/api/search';
import type { Sport } from '@tamis/shared/constants/sports';
import { router } from 'expo-router';

/** The values that the challenge composer preselects. */
interface ChallengeDefaults {
  sport?: Sport;
  startAt?: string;
  durationMin?: number;
}

export function openChallengeComposer(playerId: string, defaults: ChallengeDefaults = {}): void {
  router.navigate({ pathname: '/challenge/[id]', params: { id: playerId, ...defaults } });
}

/** Opens the profile of a search result, with the searched sport listed first. */
export function openCandidateProfile({ id, level }: Candidate): void {
  router.navigate(`/player/${id}?sport=${level.sport}`);
}

/** A screen opened from a link may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
