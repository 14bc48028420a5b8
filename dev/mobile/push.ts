/** Pushes in a browser: a fake token, and a strip that shows what the stand-in delivers to it. */
import type { PushTarget } from '@tamis/shared/constants/notifications';
import { randomUUID } from 'expo-crypto';
import type { PushService } from '../../mobile/src/services/push';
import { createMutedChats } from '../../mobile/src/utils/mutedChats';

const TOKEN_KEY = 'tamis.dev.pushToken';
/** Set it to "refused" in the browser's storage to play a phone that refuses permission. */
const PERMISSION_KEY = 'tamis.dev.pushPermission';
const POLL_MS = 1000;
const SHOWN_MS = 8000;

interface Delivered {
  title: string;
  body: string;
  data: PushTarget;
}

const STRIP_STYLE = `
  width: 100%; height: 22px; padding: 0 12px; border: 0; border-radius: 0 0 12px 12px;
  background: #2c2c2e; color: #fff; font: 12px system-ui; cursor: pointer;
  overflow: hidden; text-overflow: ellipsis; white-space: nowrap`;

/**
 * It takes the place of a status bar, above the middle of every control. As on a phone it is no
 * part of the app, so its words are shut away from whatever searches the page.
 */
function showStrip({ title, body }: Delivered, onTap: () => void): void {
  document.getElementById('push')?.remove();
  const host = Object.assign(document.createElement('div'), { id: 'push' });
  const button = document.createElement('button');
  host.style.cssText = 'position: fixed; inset: 0 8px auto; z-index: 100000; display: flex';
  button.style.cssText = STRIP_STYLE;
  host.dataset.text = button.textContent = `${title} · ${body}`;
  button.onclick = () => {
    host.remove();
    onTap();
  };
  host.attachShadow({ mode: 'closed' }).append(button);
  document.body.append(host);
  setTimeout(() => host.remove(), SHOWN_MS);
}

export function createBrowserPush(apiUrl: string): PushService {
  const mutedChats = createMutedChats();

  /** Newest first. Those that came while the app was closed are new too. */
  async function takeNew(): Promise<Delivered[]> {
    const token = localStorage.getItem(TOKEN_KEY);
    if (!token || !navigator.onLine) return [];
    const all = (await (await fetch(`${apiUrl}/dev/pushes?token=${token}`)).json()) as Delivered[];
    const seen = Number(localStorage.getItem(token));
    if (all.length <= seen) return [];
    localStorage.setItem(token, String(all.length));
    return all.slice(0, all.length - seen);
  }

  return {
    register() {
      if (localStorage.getItem(PERMISSION_KEY) === 'refused') return Promise.resolve(null);
      const token = localStorage.getItem(TOKEN_KEY) ?? `browser-${randomUUID()}`;
      localStorage.setItem(TOKEN_KEY, token);
      return Promise.resolve({ token, platform: 'ios' });
    },

    unregister: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),

    onReceive(listener) {
      async function poll(): Promise<void> {
        for (const push of (await takeNew().catch(() => [])).reverse()) {
          const target = push.data;
          listener({ target, tapped: false });
          if (!mutedChats.isMuted(target))
            showStrip(push, () => listener({ target, tapped: true }));
        }
      }
      const timer = setInterval(() => void poll(), POLL_MS);
      return () => clearInterval(timer);
    },

    muteChats: mutedChats.mute,
  };
}
