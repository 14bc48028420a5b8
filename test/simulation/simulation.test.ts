import { expect, test } from 'vitest';
import { FAULT_NAMES } from './environment/faults';
import { ROWS } from './invariants/history';
import { PLANTED_FAULTS } from './plantedFaults';
import { runSimulation } from './simulate';

/**
 * A change to the server's sequence of queries changes what a seed does. So a test that needs a
 * rare event tries consecutive seeds, and stops at the first that completes it.
 */
const MAX_SEED = 20;
const TIMEOUT_MS = 600_000;

test(
  'the invariants hold while every transition fires and every fault is injected',
  async () => {
    const uncovered = new Set([...ROWS.keys(), ...FAULT_NAMES]);
    for (let seed = 1; seed <= MAX_SEED && uncovered.size > 0; seed++) {
      const { rowCounts, faultCounts } = await runSimulation({ seed, steps: 1000 });
      for (const name of Object.keys({ ...rowCounts, ...faultCounts })) uncovered.delete(name);
    }
    expect([...uncovered]).toEqual([]);
  },
  TIMEOUT_MS,
);

test('a seed replays the same trace', async () => {
  const first = await runSimulation({ seed: 1, steps: 150 });
  const second = await runSimulation({ seed: 1, steps: 150 });
  expect(second.trace).toBe(first.trace);
});

test.each([
  ['freshIdOnRetry', 1000, 'more than one payout'],
  ['releaseNotSent', 100, 'open hold at the switch'],
  ['centLostInLedger', 100, 'unbalanced ledger'],
])(
  'the planted fault %s is detected',
  async (name, steps, expectedViolation) => {
    // One bug can violate several invariants, and an epoch reports only the first.
    const plantedFault = PLANTED_FAULTS[name];
    let failures = '';
    for (let seed = 1; seed <= MAX_SEED && !failures.includes(expectedViolation); seed++) {
      await runSimulation({ seed, steps, plantedFault }).catch((error) => {
        failures += `${error.cause.message}\n`;
      });
    }
    expect(failures).toContain(expectedViolation);
  },
  TIMEOUT_MS,
);
