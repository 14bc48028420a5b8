/** The app's route modules. The browser export has one chunk per screen (`asyncRoutes`). */
import { Platform } from 'react-native';
import type { Routes } from '../../mobile/src/App';

/** After the first pointer movement, screens open with no loading state, as on a phone. */
function prefetchOnPointerMove(routes: Routes): void {
  const prefetch = (): void => routes.keys().forEach((file) => void routes(file));
  window.addEventListener('pointermove', prefetch, { once: true });
}

export function getRoutes(): Routes {
  if (Platform.OS === 'web' && !__DEV__) {
    // The entry chunk keeps Discover, and the layouts, whose settings the router reads at launch.
    require.context('../../mobile/app', true, /(_layout|\(tabs\)\/index)\.tsx$/);
    const routes = require.context('../../mobile/app', true, /\.tsx$/, 'lazy');
    prefetchOnPointerMove(routes);
    return routes;
  } else {
    return require.context('../../mobile/app');
  }
}
