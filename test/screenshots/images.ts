/** Composes screenshots into contact sheets and into the README's image. */
import { PALETTES } from '@tamis/shared/constants/palette';
import sharp from 'sharp';

const CONTACT_SHEET = { columnCount: 6, gap: 12, captionHeight: 32 };
const README_IMAGE = { margin: 84, gap: 60, bezel: 10, radius: 48 };

const createSvg = (width, height, content) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );

/** `screenshots` are `{name, image}`, all of the same size. */
export async function createContactSheet(screenshots) {
  const { columnCount, gap, captionHeight } = CONTACT_SHEET;
  const { width, height } = await sharp(screenshots[0].image).metadata();
  const cells = screenshots.map(({ name, image }, index) => ({
    name,
    input: image,
    left: gap + (index % columnCount) * (width + gap),
    top: captionHeight + Math.floor(index / columnCount) * (height + captionHeight),
  }));
  const captions = cells.map(
    ({ name, left, top }) =>
      `<text x="${left}" y="${top - 8}" fill="#FFF" font-family="sans-serif" font-size="16">${name}</text>`,
  );
  const background = createSvg(
    Math.max(...cells.map(({ left }) => left)) + width + gap,
    cells.at(-1).top + height + gap,
    `<rect width="100%" height="100%" fill="#555"/>${captions.join('')}`,
  );
  return sharp(background).composite(cells);
}

/** Frames `images`, all of the same size, as phones side by side on the brand colour. */
export async function createReadmeImage(images) {
  const { margin, gap, bezel, radius } = README_IMAGE;
  const { brand, mint, white } = PALETTES.light;
  const { width, height } = await sharp(images[0]).metadata();
  const getLeft = (index) => margin + index * (width + gap);
  const [totalWidth, totalHeight] = [getLeft(images.length) - gap + margin, height + 2 * margin];

  const cornerMask = createSvg(width, height, `<rect width="100%" height="100%" rx="${radius}"/>`);
  const screens = images.map(async (image, index) => ({
    input: await sharp(image)
      .composite([{ input: cornerMask, blend: 'dest-in' }])
      .toBuffer(),
    left: getLeft(index),
    top: margin,
  }));
  const bezels = images.map(
    (_, index) => `<rect x="${getLeft(index) - bezel}" y="${margin - bezel}" rx="${radius + bezel}"
      width="${width + 2 * bezel}" height="${height + 2 * bezel}" fill="#020B08"/>`,
  );
  const background = createSvg(
    totalWidth,
    totalHeight,
    `<clipPath id="frame"><rect width="100%" height="100%" rx="${radius}"/></clipPath>
    <g clip-path="url(#frame)">
      <rect width="100%" height="100%" fill="${brand}"/>
      <circle cx="92%" cy="0" r="${height * 0.7}" fill="${white}" opacity="0.12"/>
      <circle cx="6%" cy="100%" r="${height * 0.5}" fill="${mint}" opacity="0.22"/>
    </g>${bezels.join('')}`,
  );
  return sharp(background)
    .composite(await Promise.all(screens))
    .png({ palette: true, effort: 10 });
}
