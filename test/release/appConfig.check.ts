/** The native configuration that `expo prebuild` generates for a release. */
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { RELEASE_SETTINGS, ROOT, runExpo } from '../../dev/expo';

const readAppJson = (path) => JSON.parse(readFileSync(join(ROOT, 'mobile', path), 'utf8'));
const readImageMetadata = (path) => sharp(join(ROOT, 'mobile', path)).metadata();

const config = JSON.parse(
  await runExpo('mobile', ['config', '--type', 'introspect', '--json'], RELEASE_SETTINGS),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

/** Gradle merges each library's own manifest into the app's. */
function getLibraryPermissions(packageName) {
  const path = join(ROOT, 'node_modules', packageName, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(path)) return [];
  const declarations = readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g);
  return [...declarations].map(([, name]) => name);
}

test('a release build names the settings that it lacks', async () => {
  const none = { TAMIS_API_URL: '', GOOGLE_MAPS_API_KEY: '', GOOGLE_SERVICES_FILE: '' };
  await assert.rejects(
    runExpo('mobile', ['config'], none),
    /TAMIS_API_URL, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE/,
  );
});

test('both platforms use the identifier app.tamis', () => {
  assert.equal(config.ios.bundleIdentifier, 'app.tamis');
  assert.equal(config.android.package, 'app.tamis');
});

test('both platforms register the tamis scheme', () => {
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('tamis'));
  const intentFilters = manifest.application[0].activity[0]['intent-filter'];
  const schemes = intentFilters
    .flatMap(({ data = [] }) => data)
    .map(({ $ }) => $['android:scheme']);
  assert.deepEqual(schemes, ['tamis']);
});

test('the icon is 1024 pixels square with no alpha channel, as the App Store requires', async () => {
  const { width, height, hasAlpha } = await readImageMetadata(config.icon);
  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
});

test('the splash, adaptive and notification images have an alpha channel', async () => {
  const pluginOptions = Object.fromEntries(config.plugins.filter(Array.isArray));
  const imagePaths = [
    pluginOptions['expo-splash-screen'].image,
    pluginOptions['expo-notifications'].icon,
    config.android.adaptiveIcon.foregroundImage,
    config.android.adaptiveIcon.monochromeImage,
  ];
  for (const path of imagePaths) assert.ok((await readImageMetadata(path)).hasAlpha, path);
});

test('iOS allows no cleartext traffic to the internet', () => {
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('iOS declares only the permissions in use, each in English and French', () => {
  const expectedKeys = [
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  for (const strings of [infoPlist, readAppJson(config.locales.fr).ios]) {
    const keys = Object.keys(strings).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), expectedKeys);
    for (const key of keys) assert.match(strings[key], /^Tamis /);
  }
});

test('Android declares only the permissions in use, its npm libraries’ included', () => {
  const getName = ({ $ }) => $['android:name'];
  const declarations = manifest['uses-permission'];
  const removed = declarations.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  const libraries = Object.keys(readAppJson('package.json').dependencies);
  const merged = new Set([
    ...declarations.map(getName),
    ...libraries.flatMap(getLibraryPermissions),
  ]);
  assert.deepEqual([...merged].filter((name) => !removed.includes(name)).sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
  ]);
});
