/** Signs the switch's events and posts them, again and again until they are taken. */
import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tamis/shared/constants/durations';
import { SWITCH_KEYS, type Switch, type SwitchEvent } from './switch';

const RETRY_PAUSES = [1, 2, 5, 15, 60, 300].map((seconds) => seconds * SECOND);

/** One try. Gives true if the event was taken. */
export async function deliverWebhook(url: string, event: SwitchEvent): Promise<boolean> {
  const body = JSON.stringify(event);
  const signature = createHmac('sha512', SWITCH_KEYS.webhookSecret).update(body).digest('hex');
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
    for (const pause of RETRY_PAUSES) {
      await sleep(pause, undefined, { ref: false });
      if (stopped.aborted || (await deliverWebhook(url, event))) return;
    }
  }
  return async (event) => {
    if (!(await deliverWebhook(url, event))) void retry(event);
  };
}
