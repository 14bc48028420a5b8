/** Design tokens, and styles that follow the device's colour scheme as it changes. */
import { PALETTES, type Palette } from '@tamis/shared/constants/palette';
import { StyleSheet, useColorScheme } from 'react-native';

export type ColorName = keyof Palette;

export const space = { xs: 4, sm: 8, ms: 12, md: 16, lg: 20, xl: 28, xxl: 40 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 22, pill: 999 } as const;
export const TOUCH = 48;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const gradients = {
  welcome: ['#022018', '#0D4D35', '#14805A', '#23B07A'],
  hero: ['#031910', '#0F4D36', '#17704E'],
  tabBar: ['#041510', '#071E18'],
} as const;

/** Each tone is an ink and the fill that it stays readable on. */
export const tones = {
  neutral: { ink: 'second', fill: 'page' },
  brand: { ink: 'brand', fill: 'soft' },
  success: { ink: 'success', fill: 'successFill' },
  warning: { ink: 'warning', fill: 'warningFill' },
  danger: { ink: 'danger', fill: 'dangerFill' },
  sky: { ink: 'sky', fill: 'skyFill' },
  violet: { ink: 'violet', fill: 'violetFill' },
  /** Kept for money earned and for the subscriber badge. */
  ball: { ink: 'onBall', fill: 'ball' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;
export type Tone = keyof typeof tones;

export function useColorMode(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Palette {
  return PALETTES[useColorMode()];
}

/** Builds a sheet once per mode, and gives the hook that picks the current one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
): () => Sheet {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useColorMode()];
  };
}
