/** `npm run check:release`: exports both phone bundles, and checks what they hold and ask for. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { exportForPhones, MAX_EXPORT_BYTES, RELEASE_SETTINGS, runExpo } from '../../dev/expo';

for (const [platform, { bundle, bytes }] of Object.entries(await exportForPhones())) {
  test(`the ${platform} bundle holds the app and nothing from development`, () => {
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const own = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(own.some((source) => source.endsWith('device/crashes.ts')));
    assert.deepEqual(
      own.filter((source) => /(^|\/)(dev|test|bench|server|__tests__)\//.test(source)),
      [],
    );
    assert.deepEqual(
      sources.filter((source) => /node_modules\/(zod|leaflet|react-dom)\//.test(source)),
      [],
    );
    assert.doesNotMatch(readFileSync(bundle, 'latin1'), /tamis\.test|4242424242424242/);
  });

  test(`the ${platform} export weighs ${(bytes / 1e6).toFixed(2)} MB, within its budget`, () => {
    assert.ok(bytes <= MAX_EXPORT_BYTES);
  });
}

test('a release build names the settings that it lacks', async () => {
  const none = { TAMIS_API_URL: '', GOOGLE_MAPS_API_KEY: '', GOOGLE_SERVICES_FILE: '' };
  await assert.rejects(
    runExpo('mobile', ['config'], none),
    /TAMIS_API_URL, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE/,
  );
});

test('the app asks only for the permissions that it uses, worded in both languages', async () => {
  const config = JSON.parse(
    await runExpo('mobile', ['config', '--type', 'introspect', '--json'], RELEASE_SETTINGS),
  );
  const { ios, android } = config._internal.modResults;
  const french = JSON.parse(
    readFileSync(new URL('../../mobile/locales/fr.json', import.meta.url), 'utf8'),
  );

  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), Object.keys(french.ios).sort());

  const granted = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(granted.sort(), ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
});
