/** Runs the stand-in switch as a process of its own: `tsx alone.ts [--port N] [--webhook URL]`. */
import { parseArgs } from 'node:util';
import { connect } from '../../../server/database/connection';
import { startClock } from '../../server/clock';
import { createIfMissing, prepareDatabase } from '../../server/database';
import { devSettings } from '../../settings';
import { serveSwitch } from './serve';

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '0' },
    webhook: { type: 'string', default: `http://127.0.0.1:${devSettings.port}/payments/webhook` },
  },
});

await createIfMissing(devSettings.databaseUrl);
const db = connect(devSettings.databaseUrl, console.error);
await prepareDatabase(db);
const clock = await startClock(db);
const { url } = await serveSwitch({
  db,
  clock,
  port: Number(values.port),
  webhookUrl: values.webhook,
});
console.log(`Switch: ${url}`);
