/** Words for safety. */

const en = {};

const fr: typeof en = {};

export const safety = { en, fr };
