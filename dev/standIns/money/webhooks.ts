/** Signs and posts the switch's events, and retries until the server accepts them. */
import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tamis/shared/constants/durations';
import { SWITCH_KEYS, type Switch, type SwitchEvent } from './switch';

const RETRY_DELAYS = [1, 2, 5, 15, 60, 300].map((seconds) => seconds * SECOND);

export function signWebhook(body: string | Buffer): string {
  return createHmac('sha512', SWITCH_KEYS.webhookSecret).update(body).digest('hex');
}

/** Makes one attempt, and returns true if the server accepted `event`. */
export async function deliverWebhook(url: string, event: SwitchEvent): Promise<boolean> {
  const body = JSON.stringify(event);
  const signature = signWebhook(body);
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-webhook-signature-512': signature },
    body,
    signal: AbortSignal.timeout(2 * SECOND),
  }).catch(() => undefined);
  return response?.ok ?? false;
}

export function createWebhookSender(url: string, stopped: AbortSignal): Switch['emit'] {
  async function retry(event: SwitchEvent): Promise<void> {
    for (const delay of RETRY_DELAYS) {
      await sleep(delay, undefined, { ref: false });
      if (stopped.aborted || (await deliverWebhook(url, event))) return;
    }
  }
  return async (event) => {
    if (!(await deliverWebhook(url, event))) void retry(event);
  };
}
