/** Tells the server the app's language, for mails, pushes and system messages. */
import type { Me } from '@tamis/shared/api/profile';
import { useEffect } from 'react';
import { useApiMutation } from '../api/hooks';
import { useRuntime } from '../contexts/RuntimeContext';
import { useLocale } from './useReader';

export function useLocaleSync(me: Me | undefined): void {
  const { cache } = useRuntime();
  const locale = useLocale();
  const { mutate } = useApiMutation('PATCH /me', {
    onSuccess: () => void cache.invalidateQueries(),
  });
  const differs = me !== undefined && !me.suspended && me.locale !== locale;

  useEffect(() => {
    if (differs) mutate({ body: { locale } });
  }, [differs, locale, mutate]);
}
