/** The page at /dev, from which one person plays both sides and moves time. */
import { formatDate, formatTime } from '@tamis/shared/utils/time';
import { html, type Html } from '../../server/pages/html';
import { renderPage } from '../../server/pages/layout';
import type { Context } from '../../server/services/context';
import { LOGINS, OPERATOR_TOKEN } from '../demo/logins';
import { devSettings } from '../settings';
import { TEST_CARDS, TEST_IBANS } from '../standIns/money/testCards';
import { readPushes } from '../standIns/push/devices';
import { readInbox } from '../standIns/signIn/inbox';

const SHOWN = 6;
const STEPS = { '+1 h': 60, '+12 h': 720, '+1 day': 1440, '+3 days': 4320, '+7 days': 10_080 };
const PARIS = { locale: 'en', timeZone: 'Europe/Paris' } as const;

const SCRIPT: Html = {
  markup: `<script>
    let last;
    async function update() {
      const page = new DOMParser().parseFromString(await (await fetch('/dev')).text(), 'text/html');
      if (page.body.innerHTML === last) return;
      last = page.body.innerHTML;
      for (const part of page.querySelectorAll('[id]')) document.getElementById(part.id).replaceWith(part);
    }
    function advance(advanceMinutes) {
      const headers = { 'content-type': 'application/json' };
      fetch('/dev/clock', { method: 'POST', headers, body: JSON.stringify({ advanceMinutes }) }).then(update);
    }
    setInterval(update, 1000);
  </script>`,
};

function table(rows: [string, string][]): Html {
  if (rows.length === 0) return html`<p>Nothing yet.</p>`;
  return html`<table>
    ${rows.map(
      ([name, value]) =>
        html`<tr>
          <th scope="row">${name}</th>
          <td>${value}</td>
        </tr>`,
    )}
  </table>`;
}

export async function devPage({ db, clock }: Context): Promise<string> {
  const [mail, texts, pushes] = await Promise.all([
    readInbox(db, 'mail'),
    readInbox(db, 'sms'),
    readPushes(db),
  ]);
  const { appPort } = devSettings;
  const now = clock.now();

  return renderPage(
    'en',
    'Development',
    html` <p>
        Each address keeps its own sign-in, so you can play both sides:
        <a href="http://localhost:${appPort}" target="_blank">first player</a>,
        <a href="http://127.0.0.1:${appPort}" target="_blank">second player</a>.
      </p>
      <h2>Inbox</h2>
      <div id="inbox">
        ${table([...mail.slice(0, SHOWN), ...texts.slice(0, 2)].map(({ to, subject, text }) => [to, subject || text]))}
      </div>
      <h2>Test logins</h2>
      ${table(Object.values(LOGINS).map(({ email, about }) => [email, about]))}
      <p>
        The other demo players sign in by name, without accents, such as
        <code>elise.leroy@tamis.test</code>. Any other address makes a new account. The operator’s
        token is <code>${OPERATOR_TOKEN}</code>.
      </p>
      <h2>Clock</h2>
      <p id="clock">
        ${formatDate(now, PARIS)}, ${formatTime(now, PARIS)} in Paris. It only moves forward.
      </p>
      <div
        style="display: grid; gap: 0 8px; grid-template-columns: repeat(auto-fit, minmax(96px, 1fr))"
      >
        ${Object.entries(STEPS).map(([label, minutes]) => html`<button class="soft" onclick="advance(${minutes})">${label}</button>`)}
      </div>
      <h2>Pushes</h2>
      <div id="pushes">
        ${table(pushes.slice(0, SHOWN).map(({ title, body }) => [title, body]))}
      </div>
      <h2>Test cards and bank accounts</h2>
      ${table([...Object.values(TEST_CARDS), ...Object.values(TEST_IBANS)].map(({ number, behaviour }) => [number, behaviour]))}
      ${SCRIPT}`,
  );
}
