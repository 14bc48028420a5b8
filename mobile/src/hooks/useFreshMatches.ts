/** Reads matches again once time alone has changed one that is on show. */
import type { Match } from '@tamis/shared/api/matches';
import { SECOND } from '@tamis/shared/constants/durations';
import { useEffect } from 'react';
import { refreshTopics } from '../api/cache';
import { useRuntime } from '../contexts/RuntimeContext';

export function useFreshMatches(matches: readonly Match[] = []): void {
  const { cache, client } = useRuntime();
  const soonest = Math.min(
    ...matches.map(({ changesAt }) => (changesAt ? Date.parse(changesAt) : Infinity)),
  );

  useEffect(() => {
    const timer = setInterval(() => {
      if (Date.now() + client.clockLead.get() >= soonest) void refreshTopics(cache, ['matches']);
    }, 20 * SECOND);
    return () => clearInterval(timer);
  }, [cache, client, soonest]);
}
