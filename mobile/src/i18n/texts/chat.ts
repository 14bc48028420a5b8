/** Words for chat. */

const en = {};

const fr: typeof en = {};

export const chat = { en, fr };
