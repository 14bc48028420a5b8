import { PALETTES } from '@tamis/shared/constants/palette';
import { gradients, tones } from '../theme';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((byte) => parseInt(byte, 16) / 255)
    .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const each = (inks, fills) => inks.flatMap((ink) => fills.map((fill) => [ink, fill]));

const PAIRS = [
  ...each(
    ['text', 'second', 'muted', 'brand', 'danger', 'warning', 'success', 'sky', 'violet'],
    ['page', 'chatPage', 'card', 'field', 'soft'],
  ),
  ...Object.values(tones).map(({ ink, fill }) => [ink, fill]),
  ...each(['second'], ['successFill', 'warningFill', 'dangerFill', 'skyFill', 'violetFill']),
  ...each(['onBrand'], ['brand', 'danger']),
  ...each(['onBar', 'onBarIdle', 'mint'], ['bar', ...gradients.tabBar]),
  ...each(['white', 'onBar', 'mint', 'ball'], ['barFill', ...gradients.hero]),
];

test.each(Object.entries(PALETTES))('text keeps a contrast of 4.5 in %s mode', (_, colors) => {
  expect(
    PAIRS.filter(([ink, fill]) => !(contrast(colors[ink], colors[fill] ?? fill) >= 4.5)),
  ).toEqual([]);
});
