/** Words for subscription. */

const en = {};

const fr: typeof en = {};

export const subscription = { en, fr };
