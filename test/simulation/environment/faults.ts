/** Decides when each fault is injected, and counts the injections. */

/** The probability of each fault at each point where it can occur. */
const FAULT_PROBABILITIES = {
  preemption: 0.08,
  crash: 0.006,
  databaseError: 0.003,
  databaseReplyLost: 0.003,
  repeatedRequest: 0.08,
  downtime: 0.05,
  switchOutage: 0.003,
  switchRequestLost: 0.02,
  switchRequestDelayed: 0.03,
  switchReplyLost: 0.04,
  processorDelay: 0.1,
  transferRejected: 0.25,
  earlyHoldLapse: 0.12,
  repeatedWebhook: 0.15,
};

export const FAULT_NAMES = Object.keys(FAULT_PROBABILITIES);

export function createFaults({ random, trace }) {
  const counts = {};
  let enabled = true;

  return {
    counts,
    isEnabled: () => enabled,
    disable: () => void (enabled = false),
    shouldInject(name, probabilityFactor = 1) {
      if (!enabled || !random.drawBoolean(FAULT_PROBABILITIES[name] * probabilityFactor))
        return false;
      counts[name] = (counts[name] ?? 0) + 1;
      trace.push(`  fault: ${name}`);
      return true;
    },
  };
}
