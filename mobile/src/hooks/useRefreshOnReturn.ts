/** A tab stays mounted, so coming back to it must itself read again what has gone stale. */
import type { Route } from '@tamis/shared/api';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

export function useRefreshOnReturn(route: Route): void {
  const cache = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const onShow = { queryKey: [route], type: 'active', stale: true } as const;
      void cache.refetchQueries(onShow, { cancelRefetch: false });
    }, [cache, route]),
  );
}
