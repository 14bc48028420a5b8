/** Emulates the phone's colour scheme and font scale. */
import { expect } from '@playwright/test';
import { PALETTES } from '@tamis/shared/constants/palette';
import { waitForPaint } from './screenDriver';

const hasInlineColor = (page, color) =>
  page.evaluate((hexColor) => {
    const { style } = document.createElement('div');
    style.color = hexColor;
    return document.querySelector(`[style^="color: ${style.color}"]`) !== null;
  }, color);

/** Retries, because the app can miss Chromium's media query event while it is rendering. */
export async function setColorScheme(page, colorScheme) {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  async function emulateScheme(scheme) {
    await page.emulateMedia({ colorScheme: scheme });
    await waitForPaint(page);
  }
  await expect(async () => {
    await emulateScheme(colorScheme);
    const isStale = await hasInlineColor(page, PALETTES[otherScheme].muted);
    if (isStale) await emulateScheme(otherScheme);
    expect(isStale).toBe(false);
  }).toPass({ timeout: 20_000 });
}

/**
 * A browser passes no font scale to the app, so this scales the rendered text. It skips what has a
 * fixed size on a phone (icons, avatars, the tab bar, the map), and the charts, which adapt to the
 * font scale through native APIs.
 */
export const setFontScale = (page, fontScale) =>
  page.evaluate((scale) => {
    const ANIMATION_ID = 'font-scale';
    const SKIPPED_SELECTOR = '[aria-hidden=true], nav, .leaflet-container, [role=img]';
    for (const animation of document.getAnimations())
      if (animation.id === ANIMATION_ID) animation.cancel();
    if (scale === 1) return;

    const scaleLength = (length) => length.replace(/[\d.]+/, (pixels) => pixels * scale);
    const scaledTexts = [
      ...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea'),
    ]
      .filter((text) => !text.parentElement.closest(SKIPPED_SELECTOR))
      .filter((text) => getComputedStyle(text).fontFamily.includes('Inter'))
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return [text, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
      });
    // An animation overrides a style without changing the inline styles that React manages.
    for (const [text, style] of scaledTexts)
      text.animate(style, { id: ANIMATION_ID, fill: 'forwards' });
  }, fontScale);
