/** The server half of development: `npm run dev:server`. */
import { stopSignal } from '../../server/stopSignal';
import { LOOPBACK } from '../network';
import { startDevServer } from './start';

const server = await startDevServer(LOOPBACK);
console.log(`The server is at ${server.url}. Test logins, inbox and clock: ${server.url}/dev`);

await stopSignal();
await server.stop();
