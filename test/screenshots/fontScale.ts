/** Emulates the phone's font scale, which a browser does not pass to the app. */

/** Skips the text that has a fixed size on a phone: icons, the tab bar, the map and decorations. */
export const setFontScale = (page, fontScale) =>
  page.evaluate((scale) => {
    const ANIMATION_ID = 'font-scale';
    for (const animation of document.getAnimations())
      if (animation.id === ANIMATION_ID) animation.cancel();
    if (scale === 1) return;

    const scaleLength = (length) => length.replace(/[\d.]+/, (pixels) => pixels * scale);
    const scaledTexts = [
      ...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea'),
    ]
      .filter((text) => !text.parentElement.closest('[aria-hidden=true], nav, .leaflet-container'))
      .filter((text) => getComputedStyle(text).fontFamily.includes('Inter'))
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return [text, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
      });
    // An animation overrides a style without changing the inline styles that React manages.
    for (const [text, style] of scaledTexts)
      text.animate(style, { id: ANIMATION_ID, fill: 'forwards' });
  }, fontScale);
