/** The colours of Tamis, for the app and for the pages that the server shows. */

/** The evergreen bars and the ball yellow, the same in both modes. */
const constant = {
  bar: '#061912',
  onBar: '#F2FFF7',
  onBarIdle: '#8A9A92',
  barFill: '#24352E',
  barLine: '#33423D',
  mint: '#8FFFD4',
  white: '#FFFFFF',
  ball: '#DDF247',
  onBall: '#1C2605',
};

const light = {
  ...constant,
  brand: '#1F6B47',
  onBrand: '#FFFFFF',
  soft: '#E4F0EA',
  softStrong: '#D4EAD9',
  page: '#EEF4F0',
  chatPage: '#FAFCFA',
  card: '#FFFFFF',
  field: '#F2F6F3',
  text: '#0C1628',
  second: '#2D3D36',
  muted: '#5C6A63',
  line: '#D5DED8',
  faintLine: '#E8EFE9',
  success: '#166534',
  successFill: '#DCFCE7',
  warning: '#854D0E',
  warningFill: '#FEF3C7',
  danger: '#BE1436',
  dangerFill: '#FEE2E2',
  sky: '#075985',
  skyFill: '#E0F2FE',
  violet: '#6B21A8',
  violetFill: '#F3E8FF',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.07)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...constant,
  brand: '#7FD4A8',
  onBrand: '#121816',
  soft: '#24302C',
  softStrong: '#2A3833',
  page: '#161C19',
  chatPage: '#121816',
  card: '#1E2623',
  field: '#252E2A',
  text: '#F4FAF7',
  second: '#CDD8D3',
  muted: '#9DAAA4',
  line: '#35403B',
  faintLine: '#28332F',
  success: '#86EFAC',
  successFill: '#173A27',
  warning: '#E4B15A',
  warningFill: '#3A2F17',
  danger: '#F8859A',
  dangerFill: '#42202A',
  sky: '#7DD3FC',
  skyFill: '#16323F',
  violet: '#D8B4FE',
  violetFill: '#332544',
  scrim: 'rgba(0, 0, 0, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

export const PALETTES = { light, dark };
