/** Words for notifications. */

const en = {};

const fr: typeof en = {};

export const notifications = { en, fr };
