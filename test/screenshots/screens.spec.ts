/** Writes every screen state in every variant to screenshots/, with a contact sheet per variant. */
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { ROOT } from '../../dev/expo';
import { setColorScheme, setFontScale } from './displaySettings';
import { test } from './fixtures';
import { createContactSheet } from './images';
import { SCENARIOS } from './scenarios';
import { waitForPaint } from './screenDriver';
import { findAxeViolations, findRawText, findTextOverflows } from './violations';

const SMALL_VIEWPORT = { width: 320, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

/** A scenario continues in the last variant. */
const VARIANTS = {
  '320-large-text': { viewport: SMALL_VIEWPORT, colorScheme: 'light', fontScale: 1.4 },
  '320-light': { viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  '320-dark': { viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  '390-dark': { viewport: DEFAULT_VIEWPORT, colorScheme: 'dark' },
  '390-light': { viewport: DEFAULT_VIEWPORT, colorScheme: 'light' },
};

/** One check per variant. test/e2e/accessibility.spec.ts runs axe in light mode. */
const CHECKS = {
  '320-large-text': findTextOverflows,
  '320-light': findTextOverflows,
  '320-dark': findRawText,
  '390-dark': findAxeViolations,
  '390-light': findTextOverflows,
};

async function applyVariant(page, { viewport, colorScheme, fontScale = 1 }) {
  await page.setViewportSize(viewport);
  await setColorScheme(page, colorScheme);
  await setFontScale(page, fontScale);
  await waitForPaint(page);
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ runScenario, language, page: blankPage }) => {
    const outputDirectory = join(ROOT, 'screenshots', language, scenarioName);
    await rm(outputDirectory, { recursive: true, force: true });
    const screenshots = [];
    const violations = [];

    await runScenario(scenario, async ({ page, name, scrollTarget }) => {
      for (const [variantName, variant] of Object.entries(VARIANTS)) {
        await applyVariant(page, variant);
        await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        const path = join(outputDirectory, `${name}.${variantName}.png`);
        screenshots.push({ name, variantName, image: await page.screenshot({ path }) });
        for (const violation of await CHECKS[variantName](page))
          violations.push(`${name}.${variantName}: ${violation}`);
      }
    });

    for (const variantName of Object.keys(VARIANTS)) {
      const contactSheet = await createContactSheet(
        blankPage,
        screenshots.filter((screenshot) => screenshot.variantName === variantName),
      );
      await writeFile(`${outputDirectory}.${variantName}.png`, contactSheet);
    }
    expect(violations).toEqual([]);
  });
}
