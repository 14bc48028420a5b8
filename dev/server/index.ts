/** The server half of development: `npm run dev:server`. */
import { devSettings } from '../settings';
import { createIfMissing } from './database';
import { launchDevServer } from './launch';

await createIfMissing(devSettings.databaseUrl);
const server = await launchDevServer(devSettings);
console.log(`Server: ${server.url}`);
