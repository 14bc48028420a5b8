/** Words for players. */

const en = {};

const fr: typeof en = {};

export const players = { en, fr };
