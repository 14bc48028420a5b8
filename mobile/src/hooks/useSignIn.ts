/** The calls that lead to a sign-in. */
import type { Provider } from '@tamis/shared/constants/signIn';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiError } from '../api/errors';
import { obtainIdToken } from '../api/idToken';
import type { Recipient } from '../contexts/RecipientContext';
import { useRuntime } from '../contexts/RuntimeContext';
import { useSession } from './useSession';

type Step<Input> = UseMutationResult<void, ApiError, Input>;

export function useSendCode(): Step<Recipient> {
  const { client } = useRuntime();
  return useMutation({
    mutationFn: ({ channel, address }): Promise<void> =>
      channel === 'email'
        ? client.call('POST /auth/email/start', { body: { email: address } })
        : client.call('POST /auth/sms/start', { body: { phone: address } }),
  });
}

export function useSignInWithCode({ channel, address }: Recipient): Step<string> {
  const { client } = useRuntime();
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(code) {
      const answer = await (channel === 'email'
        ? client.call('POST /auth/email/verify', { body: { email: address, code } })
        : client.call('POST /auth/sms/verify', { body: { phone: address, code } }));
      await signIn(answer);
    },
  });
}

export function useSignInWithProvider(): Step<Provider> {
  const { client, services } = useRuntime();
  const { signIn } = useSession();
  return useMutation({
    async mutationFn(provider) {
      const idToken = await obtainIdToken(services.apiUrl, provider);
      if (!idToken) return;
      await signIn(await client.call('POST /auth/oauth', { body: { provider, idToken } }));
    },
  });
}
