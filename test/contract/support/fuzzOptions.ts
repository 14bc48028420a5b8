/** fast-check parameters. FUZZ_SEED selects other cases, and FUZZ_SCALE multiplies their number. */

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);

/** `examples` run first, whatever the seed. `seedOffset` varies the cases between similar tests. */
export function getFuzzOptions({ runCount, examples = [], seedOffset = 0 }) {
  return {
    seed: SEED + seedOffset,
    numRuns: examples.length + runCount * SCALE,
    examples: examples.map((example) => [example]),
    unbiased: true,
    // A case can modify the database, so shrinking would not replay the same state.
    endOnFailure: true,
  };
}
