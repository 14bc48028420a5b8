/** The bounds that forms and the server both apply. */
import { DAY, HOUR } from './durations';

export const NAME_LENGTH = { min: 2, max: 30 };
export const RADIUS_KM = { min: 2, max: 50 };
export const MAX_SLOTS = 70;
export const MAX_VENUE_NOTE_LENGTH = 200;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_CUSTOM_PRICE_CENTS = 5000;
export const SIGN_IN_CODE_LENGTH = 6;

export const MATCH_DURATIONS = [60, 90, 120] as const;
export type MatchDuration = (typeof MATCH_DURATIONS)[number];

/** How far ahead a match may start, both ends included. */
export const START_AHEAD = { min: 2 * HOUR, max: 30 * DAY };
/** An accepted match is free to cancel while its start is further away than this. */
export const FREE_CANCEL_NOTICE = 24 * HOUR;
