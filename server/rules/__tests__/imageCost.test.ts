import { expect, test } from 'vitest';
import { isCheapToDecode } from '../imageCost';

const cameraJpeg = { format: 'jpeg', width: 4000, height: 3000, isProgressive: false };

test.each([
  ['a 12-megapixel baseline JPEG', {}],
  ['a small PNG', { format: 'png', width: 800, height: 600 }],
  ['a small progressive JPEG', { isProgressive: true, width: 768, height: 768 }],
])('%s is cheap to decode', (_description, overrides) => {
  expect(isCheapToDecode({ ...cameraJpeg, ...overrides })).toBe(true);
});

test.each([
  ['a large progressive JPEG', { isProgressive: true }],
  ['a large Ultra HDR JPEG', { gainMap: {} }],
  ['a large PNG', { format: 'png' }],
  ['a JPEG one pixel wide', { width: 1, height: 60_000 }],
  ['a small AVIF', { format: 'heif', width: 100, height: 100 }],
])('%s is not cheap to decode', (_description, overrides) => {
  expect(isCheapToDecode({ ...cameraJpeg, ...overrides })).toBe(false);
});
