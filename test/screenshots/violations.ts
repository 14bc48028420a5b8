/** Automatic checks of the visible screen. Each returns its violations as strings. */
import AxeBuilder from '@axe-core/playwright';

const MIN_TARGET_SIZE = 48;

/** WCAG exempts a link inside a sentence from the minimum target size. */
const CONTROL_SELECTOR = `a:not(p a, li a, td a), button, input, select, textarea, [role=button],
  [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]`;

/** Matches a snake_case value, a translation key, a placeholder or a missing value. */
const RAW_TEXT_PATTERN =
  /\b[a-z]+_[a-z_]+\b|^[a-z]\w+(\.[a-z]\w+)+$|\{\{?\w+\}|\b(undefined|null|NaN)\b/gm;

export async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The default mode opens a second page for cross-origin frames, which the app does not have.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function findSmallTargets(page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target of ${width}×${height}: ${name}`);
}

export async function findRawText(page) {
  const matches = (await page.locator('body').innerText()).match(RAW_TEXT_PATTERN) ?? [];
  return matches.map((text) => `raw text: ${text}`);
}

/** Finds text that a container clips horizontally, and words that wrap in the middle. */
export const findTextOverflows = (page) =>
  page.evaluate(() => {
    // A longer word is a player's name or email, which may be wider than its container.
    const MAX_UNBROKEN_WORD_LENGTH = 15;

    function isClipped(wordBounds, element) {
      if (!element || element.matches('.leaflet-pane')) return false;
      const { overflowX, textOverflow } = getComputedStyle(element);
      if (overflowX === 'auto' || textOverflow === 'ellipsis') return false;
      const { left, right } = element.getBoundingClientRect();
      const isOutside = wordBounds.left < left - 1 || wordBounds.right > right + 1;
      return (isOutside && overflowX === 'hidden') || isClipped(wordBounds, element.parentElement);
    }

    const violations = new Set();
    const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = new Range();
    while (textNodes.nextNode()) {
      const node = textNodes.currentNode;
      if (!node.parentElement.checkVisibility()) continue;
      for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}€@.]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        if (lineCount > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH)
          violations.add(`broken word: ${word}`);
        if (isClipped(range.getBoundingClientRect(), node.parentElement))
          violations.add(`clipped text: ${node.data}`);
      }
    }
    if (document.documentElement.scrollWidth > innerWidth) violations.add('horizontal page scroll');
    return [...violations];
  });
