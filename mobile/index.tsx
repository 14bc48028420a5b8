/** The production entry: hands the phone's own services to the app. */
// Imported first, so that Sentry also reports an error thrown while another module loads.
import { reportCrash } from './src/device/crashes';

import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { deviceServices } from './src/device';
import { routes } from './src/routes';

const services = { ...deviceServices, reportCrash };

registerRootComponent(() => <App services={services} routes={routes} />);
