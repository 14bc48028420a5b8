/** Decides from an image's header whether decoding it needs only a few megabytes of memory. */

export interface ImageHeader {
  format: string;
  width: number;
  height: number;
  isProgressive: boolean;
  /** Present in an Ultra HDR JPEG. */
  gainMap?: object;
}

const COMMON_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_BUFFERED_PIXELS = 2_000_000;
/** Scaling the short side of an elongated image up to the avatar's size multiplies its pixels. */
const MAX_ASPECT_RATIO = 3;

export function isCheapToDecode(header: ImageHeader): boolean {
  const { format, width, height, isProgressive, gainMap } = header;
  if (!COMMON_FORMATS.includes(format)) return false;
  if (Math.max(width, height) > MAX_ASPECT_RATIO * Math.min(width, height)) return false;

  // A baseline JPEG is scaled down row by row. Any other image may be buffered at full size.
  const isStreamed = format === 'jpeg' && !isProgressive && !gainMap;
  return isStreamed || width * height <= MAX_BUFFERED_PIXELS;
}
