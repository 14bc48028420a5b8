import { PALETTES } from '@tamis/shared/constants/palette';
import { gradients, tones } from '../theme';

const MIN_CONTRAST_RATIO = 4.5;

/** The relative luminance that WCAG defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const createPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

/** A background is a palette key or a gradient stop. */
const COLOR_PAIRS = [
  ...createPairs(
    ['text', 'second', 'muted', 'brand', 'danger', 'warning', 'success', 'sky', 'violet'],
    ['page', 'chatPage', 'card', 'field', 'soft'],
  ),
  ...Object.values(tones).map(({ ink, fill }) => [ink, fill]),
  // Notices and chat bubbles.
  ...createPairs(
    ['text', 'second'],
    ['softStrong', 'successFill', 'warningFill', 'dangerFill', 'skyFill', 'violetFill'],
  ),
  // Buttons, counts and map pins.
  ...createPairs(['onBrand'], ['brand', 'danger', 'sky']),
  ['bar', 'mint'],
  ...createPairs(['onBar', 'onBarIdle', 'mint'], ['bar', ...gradients.tabBar]),
  ...createPairs(['white', 'onBar', 'mint', 'ball'], ['barFill', ...gradients.hero]),
  // The name and the tagline are on the dark half of the gradient.
  ...createPairs(['white', 'mint'], gradients.welcome.slice(0, 2)),
];

test.each(Object.entries(PALETTES))('text keeps a contrast of 4.5 in %s mode', (_, colors) => {
  const readablePairs = COLOR_PAIRS.filter(
    ([foreground, background]) =>
      getContrastRatio(colors[foreground], colors[background] ?? background) >= MIN_CONTRAST_RATIO,
  );
  expect(readablePairs).toEqual(COLOR_PAIRS);
});
