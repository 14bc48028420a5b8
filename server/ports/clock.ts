/** The only source of "now", so that tests can move time. */

export interface Clock {
  now(): Date;
}
