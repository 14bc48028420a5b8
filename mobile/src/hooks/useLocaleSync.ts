/** Tells the server the app's language, for mails, pushes and system messages. */
import type { Me } from '@tamis/shared/api/profile';
import { useEffect } from 'react';
import { useApiMutation } from '../api/hooks';
import { useRuntime } from '../contexts/RuntimeContext';
import { useLocale } from './useLocale';
import { useStore } from './useStore';

export function useLocaleSync(me: Me | undefined): void {
  const { cache, client } = useRuntime();
  const isServerReachable = useStore(client.reachable);
  const locale = useLocale();
  const { mutate } = useApiMutation('PATCH /me', {
    onSuccess: () => void cache.invalidateQueries(),
  });
  const differs = me !== undefined && !me.suspended && me.locale !== locale;

  // Depending on `isServerReachable` resends a change that was made without a connection.
  useEffect(() => {
    if (differs && isServerReachable) mutate({ body: { locale } });
  }, [differs, isServerReachable, locale, mutate]);
}
