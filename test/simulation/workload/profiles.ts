/** Consecutive seeds alternate between two workloads. */
const PROFILES = [
  /** Every command. Most matches end early, and the distant ones need their hold renewed. */
  { maxLeadHours: [8, 24, 24, 48, 48, 8 * 24, 8 * 24, 30 * 24], playsEveryMatch: false },
  /** No early ends, so that results, disputes, captures and payouts are frequent. */
  { maxLeadHours: [16], playsEveryMatch: true },
];

export const selectProfile = (seed) => PROFILES[seed % PROFILES.length];
