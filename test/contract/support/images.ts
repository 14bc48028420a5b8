/** Test images. */
import sharp from 'sharp';

export function createImage({ width = 40, height = 40, format = 'jpeg' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .toFormat(format, { optimiseCoding: false })
    .toBuffer();
}
