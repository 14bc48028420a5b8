/** Every route module under mobile/app, for the router. */

export const routes = require.context('../app');
