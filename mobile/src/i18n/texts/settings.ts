/** Words for settings. */

const en = {};

const fr: typeof en = {};

export const settings = { en, fr };
