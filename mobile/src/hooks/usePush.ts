/** This device's pushes: registered while the player is signed in, and followed when tapped. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { createTargetLink, openLink } from '../utils/links';

/** As a query it runs again on return to the app, when the permission or the token may be new. */
export function usePushPermission(): UseQueryResult<'granted' | 'refused'> {
  const { services, client } = useRuntime();
  return useQuery({
    queryKey: ['push permission'],
    async queryFn() {
      const body = await services.push.register();
      if (!body) return 'refused';
      await client.call('POST /me/push-token', { body });
      return 'granted';
    },
    staleTime: 0,
  });
}

export function usePush(): void {
  const { services, session } = useRuntime();
  const { push } = services;
  usePushPermission();

  useEffect(
    () => push.onReceive(({ target, tapped }) => tapped && openLink(createTargetLink(target))),
    [push],
  );

  useEffect(
    () =>
      session.tokens.subscribe(() => {
        // The server drops the token with the sign-in. This is for when it could not be told.
        if (!session.tokens.get()) push.unregister().catch(() => undefined);
      }),
    [push, session],
  );
}
