/** Words for matches. */

const en = {};

const fr: typeof en = {};

export const matches = { en, fr };
