/** Words for wallet. */

const en = {};

const fr: typeof en = {};

export const wallet = { en, fr };
