/** The production entry: hands the phone's own services to the app. */
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { deviceServices } from './src/device';
import { startCrashReports } from './src/device/crashes';

const services = { ...deviceServices, reportCrash: startCrashReports() };

registerRootComponent(() => <App services={services} />);
