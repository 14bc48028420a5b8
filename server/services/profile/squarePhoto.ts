/** A program that reads the image at a path, and prints as JSON its avatar or why it has none. */
import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import type { NamedProblem } from '@tamis/shared/api/fields';
import sharp from 'sharp';

export type SquarePhoto = { jpegBase64: string } | NamedProblem;

const SIDE = 512;
const MAX_MEGAPIXELS = 64;
const HEIC_BRAND = /ftyp.*he(ic|ix|vc|vx)/s;

// Of sharp's readers, only those for photos: an SVG is a program of sorts.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif', 'Uhdr'].map(
    (name) => `VipsForeignLoad${name}`,
  ),
});

async function square(path: string): Promise<SquarePhoto> {
  if (HEIC_BRAND.test(await text(createReadStream(path, { end: 31 }))))
    return { code: 'photo_heic' };
  const image = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6)
    return { code: 'photo_too_many_pixels', values: { max: MAX_MEGAPIXELS } };

  const jpeg = await image.resize(SIDE, SIDE).flatten({ background: 'white' }).jpeg().toBuffer();
  return { jpegBase64: jpeg.toString('base64') };
}

const outcome = await square(process.argv[2] ?? '').catch((): SquarePhoto => ({
  code: 'photo_unreadable',
}));
process.stdout.write(JSON.stringify(outcome));
