/** Words for signIn. */

const en = {};

const fr: typeof en = {};

export const signIn = { en, fr };
