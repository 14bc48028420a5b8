/** `npm run simulate -- --seed 1 --steps 100000`: runs epochs with consecutive seeds, in parallel. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import createTemplate from '../support/database';
import { FAULT_NAMES } from './environment/faults';
import { ROWS } from './invariants/history';

const STEPS_PER_EPOCH = 2000;
/** A worker opens a few connections, and a stock PostgreSQL allows 100. */
const MAX_WORKERS = 16;

const OPTIONS = {
  seed: { type: 'string', default: '1' },
  steps: { type: 'string', default: '10000' },
  workers: { type: 'string', default: String(Math.min(availableParallelism(), MAX_WORKERS)) },
};

/** Accepts digit separators, as in `100,000` and `100_000`. */
const defineInteger = (min, max) =>
  z.preprocess((text) => Number(text.replace(/[,_\s]/g, '')), z.int().min(min).max(max));

const optionsSchema = z.object({
  seed: defineInteger(0, 2 ** 30),
  steps: defineInteger(1, 10 ** 9),
  workers: defineInteger(1, MAX_WORKERS),
});

function parseOptions() {
  try {
    return optionsSchema.parse(parseArgs({ options: OPTIONS }).values);
  } catch (error) {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
    console.error('Usage: npm run simulate -- [--seed N] [--steps N] [--workers N]');
    process.exit(2);
  }
}

async function runEpoch({ seed, steps }) {
  const child = fork(new URL('worker.ts', import.meta.url), [seed, steps]);
  let report;
  child.on('message', (message) => (report = message));
  await once(child, 'close');
  if (report) console.log(`Seed ${seed}: ${steps} steps, ${report.totals.matches} matches`);
  else console.error(`Replay: npm run simulate -- --seed ${seed} --steps ${steps}`);
  return report;
}

function sumCounts(reports, field, names) {
  const sumCount = (name) => reports.reduce((sum, report) => sum + (report[field][name] ?? 0), 0);
  return Object.fromEntries(names.map((name) => [name, sumCount(name)]));
}

function printSummary(reports) {
  const rowCounts = sumCounts(reports, 'rowCounts', [...ROWS.keys()]);
  const firedRowCount = Object.values(rowCounts).filter((count) => count > 0).length;
  console.log(`Rows fired (${firedRowCount} of ${ROWS.size}):`, rowCounts);
  console.log('Faults injected:', sumCounts(reports, 'faultCounts', FAULT_NAMES));
  console.log('Totals:', sumCounts(reports, 'totals', Object.keys(reports[0].totals)));
}

const { seed, steps, workers } = parseOptions();
const epochs = Array.from({ length: Math.ceil(steps / STEPS_PER_EPOCH) }, (_, index) => ({
  seed: seed + index,
  steps: Math.min(STEPS_PER_EPOCH, steps - index * STEPS_PER_EPOCH),
}));

const dropTemplate = await createTemplate();
const remainingEpochs = epochs.values();
const reports = [];
await Promise.all(
  Array.from({ length: workers }, async () => {
    for (const epoch of remainingEpochs) {
      const report = await runEpoch(epoch);
      if (report) reports.push(report);
    }
  }),
);
await dropTemplate();

if (reports.length > 0) printSummary(reports);
console.log(
  `${reports.length} of ${epochs.length} epochs passed in ${Math.round(process.uptime())} s.`,
);
process.exitCode = reports.length === epochs.length ? 0 : 1;
