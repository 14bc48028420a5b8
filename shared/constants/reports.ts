/** What a player can be reported for, the gravest first. */

export const REPORT_REASONS = [
  'unsafe',
  'harassment',
  'underage',
  'scam',
  'profile',
  'false_level',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** These lead the operator's queue, and the app proposes a block with them. */
export const URGENT_REASONS: readonly ReportReason[] = ['unsafe', 'harassment', 'underage'];

export const MAX_REPORT_NOTE_LENGTH = 1000;
