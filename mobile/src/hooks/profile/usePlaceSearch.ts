/** The places that fit what is being typed, looked up at each pause. */
import type { FoundPlace } from '@tamis/shared/api/places';
import { MINUTE } from '@tamis/shared/constants/durations';
import { tidyLine } from '@tamis/shared/utils/text';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ApiError } from '../../api/errors';
import { useApiQuery } from '../../api/hooks';

const PAUSE_MS = 250;

interface PlaceSearch {
  found?: FoundPlace;
  error: ApiError | null;
  /** `found` answers the text as it now stands, and not an earlier one. */
  current: boolean;
  retry: () => void;
}

export function usePlaceSearch(typed: string): PlaceSearch {
  const text = tidyLine(typed);
  const [q, setQ] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQ(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, isPlaceholderData, refetch } = useApiQuery(
    'GET /geo/resolve',
    { query: { q } },
    { enabled: q !== '', placeholderData: keepPreviousData, gcTime: MINUTE },
  );
  const current = q === text && !isPlaceholderData;
  return {
    found: text && q ? data : undefined,
    error: current ? error : null,
    current,
    retry: () => void refetch(),
  };
}
