/** Words for account. */

const en = {};

const fr: typeof en = {};

export const account = { en, fr };
