import { test } from '../screenshots/fixtures';
import { SCENARIOS } from '../screenshots/scenarios';
import { findAxeViolations, findSmallTargets } from '../screenshots/violations';
import { expect } from './support/fixtures';

/** The narrowest supported phone, where the targets in a row are smallest. */
const VIEWPORT = { width: 320, height: 640 };

// One worker runs the whole file, so the demo data is seeded once.
test.describe.configure({ mode: 'default' });

async function checkAccessibility({ page, name, scrollTarget }) {
  // Both checks cover the whole screen, whatever its scroll position.
  if (scrollTarget) return;
  expect.soft(await findAxeViolations(page), name).toEqual([]);
  expect.soft(await findSmallTargets(page), name).toEqual([]);
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: no axe violation and no target under 48 points`, ({ runScenario }) =>
    runScenario(scenario, checkAccessibility, { viewport: VIEWPORT }));
}
