import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';

const world = fileWorld();

const plain = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });

function upload(player, bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'a.jpg');
  return player.try.post('/me/photo', form);
}

async function saved(bytes) {
  const { body } = await upload(await world.player(), await bytes);
  return sharp(await (await fetch(body.photoUrl)).arrayBuffer());
}

/** The red, green and blue of a pixel, each as 0 or 1. */
async function colourAt(image, left, top) {
  const pixel = await image.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

test('a phone’s photo is stored upright, square, at 512 px and without its position', async () => {
  const blueOnTheLeft = [
    { input: await plain(400, 600, 'blue').png().toBuffer(), left: 0, top: 0 },
  ];
  const avatar = await saved(
    plain(800, 600)
      .composite(blueOnTheLeft)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 50/1 28/1' } })
      .jpeg()
      .toBuffer(),
  );
  const { format, width, height, exif, icc, xmp } = await avatar.metadata();
  expect({ format, width, height, exif, icc, xmp }).toEqual({
    format: 'jpeg',
    width: 512,
    height: 512,
  });
  expect([await colourAt(avatar, 400, 50), await colourAt(avatar, 100, 460)]).toEqual([
    [0, 0, 1],
    [1, 0, 0],
  ]);
});

test.each(['png', 'webp'])('a transparent %s named a.jpg is set on white', async (format) => {
  const avatar = await saved(plain(40, 40, 'transparent').toFormat(format).toBuffer());
  expect(await colourAt(avatar, 256, 256)).toEqual([1, 1, 1]);
});

test('64 megapixels are taken', async () => {
  const avatar = await saved(plain(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer());
  expect(await colourAt(avatar, 511, 511)).toEqual([1, 0, 0]);
});

test('a large progressive JPEG, which a child process decodes, is stored', async () => {
  const avatar = await saved(plain(2000, 2000).jpeg({ progressive: true }).toBuffer());
  expect(await colourAt(avatar, 511, 511)).toEqual([1, 0, 0]);
});

test('a truncated large PNG, which a child process decodes, is rejected as unreadable', async () => {
  const png = await plain(2000, 2000).png().toBuffer();
  const { body } = await upload(await world.player(), png.subarray(0, png.length / 2));
  expect(body.code).toBe('photo_unreadable');
});

test('a replaced or removed photo is no longer served', async () => {
  const player = await world.player();
  const bytes = await plain(40, 40).jpeg().toBuffer();
  const answers = await Promise.all([upload(player, bytes), upload(player, bytes)]);
  const statuses = () =>
    Promise.all(answers.map(async ({ body }) => (await fetch(body.photoUrl)).status));
  expect((await statuses()).sort()).toEqual([200, 404]);

  const { headers } = await fetch((await player.get('/me')).photoUrl);
  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toContain('immutable');

  expect((await player.delete('/me/photo')).photoUrl).toBeNull();
  expect(await statuses()).toEqual([404, 404]);
});

test('what cannot become an avatar is refused by its cause, and the old photo stays', async () => {
  const player = await world.player();
  const jpeg = await plain(900, 900).jpeg().toBuffer();
  const { photoUrl } = (await upload(player, jpeg)).body;

  for (const [status, code, ...file] of [
    [415, 'photo_heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
    [400, 'photo_unreadable', jpeg.subarray(0, jpeg.length / 2)],
    [400, 'photo_unreadable', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    [400, 'photo_unreadable', ''],
    [400, 'photo_missing', jpeg, 'picture'],
    [413, 'photo_too_large', Buffer.alloc(15 * 1024 * 1024 + 1)],
    [
      413,
      'photo_too_many_pixels',
      await plain(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])
    expect(await upload(player, ...file)).toMatchObject({ status, body: { code } });

  expect((await player.try.post('/me/photo', {})).body.code).toBe('photo_missing');
  expect((await player.get('/me')).photoUrl).toBe(photoUrl);
});
