/** Validates an uploaded image, and converts it to a square JPEG avatar. */
import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { Refusal } from '../../rules/refusal';

const AVATAR_SIDE = 512;
const MAX_MEGAPIXELS = 64;
const HEIC_BRAND = /ftyp.*he(ic|ix|vc|vx)/s;

// Only photo formats may be loaded: an SVG can reference files and take unbounded time to render.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif', 'Uhdr'].map(
    (name) => `VipsForeignLoad${name}`,
  ),
});
// Each upload is decoded once, so the cache would only retain memory and file descriptors.
sharp.cache(false);

function openImage(path: string): Sharp {
  return sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

/** Decodes no pixels. Throws a `Refusal` if the format or the dimensions are not supported. */
export async function readImageHeader(path: string): Promise<Metadata> {
  // The file is already deleted if the client has disconnected.
  const signature = await text(createReadStream(path, { end: 31 })).catch(() => '');
  if (HEIC_BRAND.test(signature)) throw new Refusal('photo_heic');

  const header = await openImage(path)
    .metadata()
    .catch(() => undefined);
  if (!header) throw new Refusal('photo_unreadable');
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal('photo_too_many_pixels', { max: MAX_MEGAPIXELS });
  return header;
}

/** Resolves with undefined if the pixel data at `path` is corrupt. */
export function renderAvatar(path: string): Promise<Buffer | undefined> {
  return openImage(path)
    .resize(AVATAR_SIDE, AVATAR_SIDE)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(() => undefined);
}
