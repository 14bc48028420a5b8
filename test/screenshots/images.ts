/** Composes screenshots in a blank browser page: contact sheets, and the README's image. */
import { PALETTES } from '@tamis/shared/constants/palette';
import sharp from 'sharp';

const { bar, brand, mint, white } = PALETTES.light;

const CONTACT_SHEET_STYLE = `
  main { display: grid; grid-template-columns: repeat(6, auto); gap: 12px; padding: 12px;
    background: #555; color: #FFF; font: 16px/24px sans-serif }
  figure { margin: 0 }`;

const README_STYLE = `
  main { display: flex; gap: 44px; padding: 76px; border-radius: 56px; background:
    radial-gradient(circle at 92% 0, ${white}1F 800px, transparent 801px),
    radial-gradient(circle at 6% 100%, ${mint}38 600px, transparent 601px), ${brand} }
  figure { position: relative; margin: 0; padding: 10px; border-radius: 74px; background: #000;
    outline: 2px solid ${bar} }
  figure::after { content: ''; position: absolute; top: 24px; left: calc(50% - 75px);
    width: 150px; height: 38px; border-radius: 19px; background: #000 }
  img { border-radius: 64px }`;

/** A phone's safe areas, in pixels, which a browser viewport does not have. */
const SAFE_AREAS = { top: 54, bottom: 24 };

const toImageTag = (image) => `<img src="data:image/png;base64,${image.toString('base64')}">`;

async function renderFigures(page, style, figures) {
  await page.setContent(`
    <style>main { width: max-content } img { display: block } ${style}</style>
    <main>${figures.map((figure) => `<figure>${figure}</figure>`).join('')}</main>`);
  return page.getByRole('main').screenshot({ omitBackground: true });
}

/** `screenshots` are `{name, image}`. Returns a PNG. */
export function createContactSheet(page, screenshots) {
  const figures = screenshots.map(({ name, image }) => name + toImageTag(image));
  return renderFigures(page, CONTACT_SHEET_STYLE, figures);
}

/** Frames `images` as phones side by side. Returns a PNG with a 256-colour palette. */
export async function createReadmeImage(page, images) {
  const addSafeAreas = (image) =>
    sharp(image)
      .extend({ ...SAFE_AREAS, extendWith: 'copy' })
      .toBuffer();
  const screens = await Promise.all(images.map(addSafeAreas));
  const readmeImage = await renderFigures(page, README_STYLE, screens.map(toImageTag));
  return sharp(readmeImage).png({ palette: true }).toBuffer();
}
