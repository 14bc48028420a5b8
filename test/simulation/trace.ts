/** Formats a simulation's trace so that two runs of one seed give the same text. */
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const SEQUENTIAL_ID_PREFIX = /00000000-0000-4000-8000-0*/g;
const REPORTED_STEP_COUNT = 30;

/** Shortens sequential ids to `#n`, and numbers random ids in order of first appearance. */
export function normalizeIds(text) {
  const aliases = new Map();
  return text.replace(SEQUENTIAL_ID_PREFIX, '#').replace(UUID, (id) => {
    if (!aliases.has(id)) aliases.set(id, `id${aliases.size + 1}`);
    return aliases.get(id);
  });
}

/** Names the violation, then lists the last steps that mention the match, and its snapshot. */
export function describeFailure({ seed, stepCount, trace }, { match, message }) {
  const steps = trace.join('\n').split(/\n(?=step )/);
  const relevantSteps = steps.filter(
    (step, index) =>
      !match ||
      step.includes(match.id) ||
      index === steps.length - 1 ||
      match.switchPayments.some(({ id }) => step.includes(id)),
  );
  const lines = [
    `Seed ${seed} failed at step ${stepCount}: ${message}`,
    ...relevantSteps.slice(-REPORTED_STEP_COUNT),
    JSON.stringify(match),
  ];
  return normalizeIds(lines.join('\n'));
}
