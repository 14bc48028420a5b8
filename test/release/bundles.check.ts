/** `npm run check:release`: exports both phone bundles, and checks what they hold and ask for. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { exportForPhones, MAX_EXPORT_BYTES } from '../../dev/expo';
import './appConfig.check';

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
