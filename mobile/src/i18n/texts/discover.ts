/** Words for discover. */

const en = {};

const fr: typeof en = {};

export const discover = { en, fr };
