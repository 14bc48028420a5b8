/** The development entry: a phone gets its own services, and a browser gets stand-ins. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';
import { App } from '../../mobile/src/App';
import { getRoutes } from './routes';

const routes = getRoutes();

const DevApp = lazy(async () => {
  const { services } = await (Platform.OS === 'web' ? import('./browser') : import('./phone'));
  return { default: () => services && <App services={services} routes={routes} /> };
});

registerRootComponent(() => <DevApp />);
