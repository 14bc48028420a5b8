/** How long a sign-in code lasts, and how many may be sent. */
import { randomInt } from 'node:crypto';
import { isIPv6 } from 'node:net';
import { DAY, HOUR, MINUTE } from '@tamis/shared/constants/durations';
import { SIGN_IN_CODE_LENGTH } from '@tamis/shared/constants/limits';

export const CODE_LIFE = 10 * MINUTE;
export const CODE_TRIES = 5;
/** How far back the limits look. */
export const LOOK_BACK = { address: DAY, network: HOUR };

/** A code already sent, as it relates to the one being asked for. */
export interface EarlierCode {
  sentAt: Date;
  sameAddress: boolean;
  sameNetwork: boolean;
}

/** The tight limits need both to match, so that one stranger cannot use up a player's share. */
const LIMITS: { max: number; span: number; counts: (code: EarlierCode) => boolean }[] = [
  { max: 5, span: 15 * MINUTE, counts: (code) => code.sameAddress && code.sameNetwork },
  { max: 20, span: LOOK_BACK.address, counts: (code) => code.sameAddress && code.sameNetwork },
  { max: 100, span: LOOK_BACK.address, counts: (code) => code.sameAddress },
  { max: 200, span: LOOK_BACK.network, counts: (code) => code.sameNetwork },
];

export function newCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** In milliseconds; 0 when a code may go now. */
export function waitForNextCode(newestFirst: readonly EarlierCode[], now: Date): number {
  const waits = LIMITS.map(({ max, span, counts }) => {
    const inTheWay = newestFirst.filter(counts)[max - 1];
    return inTheWay ? inTheWay.sentAt.getTime() + span - now.getTime() : 0;
  });
  return Math.max(0, ...waits);
}

/** What counts as one IP address. An IPv6 subscriber holds a whole /64. */
export function networkOf(ip: string): string {
  if (!isIPv6(ip) || ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}
