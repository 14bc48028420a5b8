/** Words for composer. */

const en = {};

const fr: typeof en = {};

export const composer = { en, fr };
