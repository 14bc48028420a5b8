import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findFreePort } from '../../dev/network';
import { createMinimalSettings } from '../../dev/productionEnv';
import { startMailServer } from '../../dev/standIns/signIn/mailServer';
import { NEEDED, OPTIONAL } from '../../server/settings';
import { createClient } from '../support/client';
import { createDatabase } from '../support/database';
import { startProduction } from '../support/production';

test('one start names every setting that is missing or wrong', async () => {
  const { code, output } = await startProduction({
    SECRET_KEY: 'hunter2',
    APNS_KEY_FILE: 'no-such.p8',
    SMTP_HOST: ' ',
  }).ended;
  expect(code).toBe(1);
  for (const name of [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_HOST',
    'HYPERSWITCH_API_KEY',
    'APNS_TEAM_ID',
  ])
    expect(output).toContain(`${name}: missing`);
  expect(output).toContain('SECRET_KEY: must be 64 hexadecimal digits');
  expect(output).toContain('APNS_KEY_FILE: must be the path of a readable .p8 key');
  expect(output).not.toMatch(/hunter2|SMS_URL/);
});

test('it refuses a development database', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const { code, output } = await startProduction(
    await createMinimalSettings(database.url, await findFreePort()),
  ).ended;
  expect([code, output]).toEqual([1, expect.stringContaining('not for production')]);
});

test('it prepares an empty database, serves, logs no secret, and stops gracefully', async () => {
  const database = await createDatabase({ empty: true });
  const mails = [];
  let accepted = Promise.resolve();
  const mail = await startMailServer(async (message) => {
    mails.push(message);
    await accepted;
  });
  const settings = {
    ...(await createMinimalSettings(database.url, mail.port)),
    METRICS_PORT: await findFreePort(),
  };
  const server = startProduction(settings);
  onTestFinished(async () => {
    server.child.kill('SIGKILL');
    await Promise.all([mail.stop(), database.drop()]);
  });
  await server.ready();

  const nobody = createClient(settings.PUBLIC_URL);
  const email = 'lea@example.com';
  await nobody.post('/auth/email/start', { email });
  const [code] = mails[0].text.match(/\d{6}/);
  const { accessToken: token, refreshToken } = await nobody.post('/auth/email/verify', {
    email,
    code,
  });
  const lea = createClient(settings.PUBLIC_URL, { token });
  expect(await lea.get('/geo/resolve?q=orleans')).toMatchObject({ districtLabel: 'Orléans' });

  for (const path of ['/dev', '/dev/logins', '/dev/mail', '/metrics'])
    expect((await nobody.try.get(path)).status).toBe(404);
  expect(await nobody.get('/legal/terms?lang=fr')).toContain('Balle &amp; &lt;Filet&gt;');
  const metrics = await (await fetch(`http://127.0.0.1:${settings.METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain(
    'tamis_request_seconds_count{method="GET",route="/geo/resolve",status="200"} 1',
  );

  let accept;
  accepted = new Promise((resolve) => (accept = resolve));
  const underWay = nobody.try.post('/auth/email/start', { email });
  await vi.waitFor(() => expect(mails).toHaveLength(2), 10_000);
  server.child.kill('SIGTERM');
  await vi.waitFor(() => expect(nobody.get('/health')).rejects.toThrow(), 10_000);
  accept();
  expect((await underWay).status).toBeLessThan(300);

  const ended = await server.ended;
  expect(ended.code).toBe(0);
  const lines = ended.output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ route: '/auth/email/verify', status: 200 }),
  );
  const said = JSON.stringify(lines.map(({ time, pid, ...line }) => line));
  for (const secret of [email, code, token, refreshToken, 'orleans'])
    expect(said).not.toContain(secret);
}, 120_000);

test('the manual names every setting', () => {
  const manual = readFileSync('docs/settings.md', 'utf8');
  const names = Object.values({ ...NEEDED, ...OPTIONAL }).flatMap(({ shape }) =>
    Object.keys(shape),
  );
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
