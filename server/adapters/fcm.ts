/** Pushes to Android, through Firebase Cloud Messaging's v1 API. */
import { SECOND } from '@tamis/shared/constants/durations';
import type { Push, PushGateway } from '../ports/push';
import { createGoogleAuth, type GoogleAccount } from './googleAuth';

export const FCM_URL = 'https://fcm.googleapis.com';
export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const TIME_OUT = 10 * SECOND;
const DEFAULT_RETRY_SECONDS = 60;

export interface FcmOptions {
  url: string;
  projectId: string;
  account: GoogleAccount;
}

/** expo-notifications draws the notification itself, from these keys of `data`. */
function toMessage({ token, title, body, group, target }: Push): object {
  return {
    token,
    android: { priority: 'high', ttl: '86400s' },
    data: { title, message: body, channelId: group, body: JSON.stringify(target) },
  };
}

export function createFcm({ url, projectId, account }: FcmOptions): PushGateway {
  const auth = createGoogleAuth(account, FCM_SCOPE);
  let quietUntil = 0;

  return {
    async send(push) {
      if (performance.now() < quietUntil) throw new Error('FCM has asked for a pause');
      const response = await fetch(`${url}/v1/projects/${projectId}/messages:send`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await auth.accessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message: toMessage(push) }),
        signal: AbortSignal.timeout(TIME_OUT),
      });
      const { status, headers } = response;
      const answer = await response.text();

      if (response.ok) return { status: 'sent' };
      // A wrong project is a 404 too, and must not cost anyone their token.
      if (status === 404 && answer.includes('UNREGISTERED')) return { status: 'dead_token' };
      if ([400, 403, 404].includes(status)) return { status: 'refused', reason: answer };
      if (status === 401) auth.forget();
      if (status === 429) {
        const seconds = Number(headers.get('retry-after')) || DEFAULT_RETRY_SECONDS;
        quietUntil = performance.now() + seconds * SECOND;
      }
      throw new Error(`FCM answered ${status}`);
    },
  };
}
