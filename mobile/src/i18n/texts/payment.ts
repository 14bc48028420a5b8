/** Words for payment. */

const en = {};

const fr: typeof en = {};

export const payment = { en, fr };
