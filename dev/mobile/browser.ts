/** Stand-ins for what a browser lacks. */
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { lazy } from 'react';
import { enableScreens } from 'react-native-screens';
import { buildSettings } from '../../mobile/src/config/build';
import { i18n } from '../../mobile/src/i18n';
import type { SecretStore, Services, TextFile } from '../../mobile/src/services';
import { RETURN_PATH } from '../../mobile/src/utils/browserSession';
import { createLocalBilling } from './billing';
import './browser.css';
import { createBrowserPush } from './push';

/** Each browser test runs a server of its own, and names it before the page loads. */
const apiUrl = (window as { tamisApiUrl?: string }).tamisApiUrl ?? buildSettings.apiUrl;

/** Cookies, because the app's other storage is `localStorage`, which a sign-out wipes whole. */
const secrets: SecretStore = {
  async read(key) {
    const value = (await cookieStore.get(key))?.value;
    return value ? decodeURIComponent(value) : null;
  },
  write: (name, value) =>
    cookieStore.set({
      name,
      value: encodeURIComponent(value),
      expires: Date.now() + 365 * 86_400_000,
    }),
  remove: (key) => cookieStore.delete(key),
};

/** Shows for a moment what a phone would hand to one of its own sheets. */
function showSystemSheet(...lines: (string | undefined)[]): Promise<void> {
  const textContent = lines.filter(Boolean).join('\n');
  const sheet = Object.assign(document.createElement('div'), {
    className: 'system-sheet',
    role: 'status',
    textContent,
  });
  document.body.append(sheet);
  setTimeout(() => sheet.remove(), 6000);
  return Promise.resolve();
}

function download({ name, mediaType, content }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}

function watchNetwork(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}

// As on a phone, a tab that is not on show is out of reach of the keyboard and screen readers.
enableScreens();
i18n.on('languageChanged', (language) => (document.documentElement.lang = language));

/** The pop-up of a browser step only hands its result to the window that opened it. */
const isPopUp =
  location.pathname === `/${RETURN_PATH}` && maybeCompleteAuthSession().type === 'success';

export const services: Services | null = isPopUp
  ? null
  : {
      apiUrl,
      secrets,
      push: createBrowserPush(apiUrl),
      billing: createLocalBilling({ secrets, apiUrl }),
      PinMap: lazy(() => import('./LeafletMap')),
      watchNetwork,
      toUpload: async (uri) => (await fetch(uri)).blob(),
      addToCalendar: ({ title, startDate, location }) =>
        showSystemSheet('Calendar', title, startDate.toLocaleString(), location),
      shareText: (message) => showSystemSheet('Share', message),
      shareFile: download,
      reportCrash: reportError.bind(window),
    };
