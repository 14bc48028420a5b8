/** Discover's sport and view: those that a link names, or else the last ones chosen. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Sport } from '@tamis/shared/constants/sports';
import type { Level } from '@tamis/shared/utils/sports';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useMe } from '../contexts/MeContext';

export const DISCOVER_VIEWS = ['list', 'map', 'suggestions'] as const;
export type DiscoverView = (typeof DISCOVER_VIEWS)[number];

const SPORT_KEY = 'tamis.sport';

interface Choices {
  /** The player's own level in the chosen sport. */
  level: Level | undefined;
  view: DiscoverView;
  chooseSport: (sport: Sport) => void;
  chooseView: (view: DiscoverView) => void;
}

export function useDiscoverChoices(): Choices {
  const { levels } = useMe();
  const cache = useQueryClient();
  const link = useLocalSearchParams<{ sport?: string; view?: string }>();
  const [view, setView] = useState<DiscoverView>('list');
  // As a query, it is restored with the cached list, so the first frame shows the right sport.
  const kept = useQuery({ queryKey: [SPORT_KEY], queryFn: () => AsyncStorage.getItem(SPORT_KEY) });

  return {
    level: levels.find(({ sport }) => sport === (link.sport ?? kept.data)) ?? levels[0],
    view: DISCOVER_VIEWS.find((name) => name === link.view) ?? view,
    chooseSport(sport) {
      void AsyncStorage.setItem(SPORT_KEY, sport);
      cache.setQueryData([SPORT_KEY], sport);
      if (link.sport) router.setParams({ sport: undefined });
    },
    chooseView(next) {
      setView(next);
      if (link.view) router.setParams({ view: undefined });
    },
  };
}
