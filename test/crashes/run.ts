/** `npm run crashes [-- --kills N]`. */
import { parseArgs } from 'node:util';
import createTemplate from '../support/database';
import { runCrashTest } from './crashTest';

const { values } = parseArgs({ options: { kills: { type: 'string', default: '50' } } });
const killCount = Number(values.kills);
if (!Number.isInteger(killCount) || killCount < 1) {
  console.error(`--kills must be a positive integer, received "${values.kills}".`);
  process.exit(1);
}

const dropTemplate = await createTemplate();
try {
  const onProgress = ({ kills }) => console.log(`${kills} of ${killCount} kills`);
  console.table(await runCrashTest({ killCount, onProgress }));
  console.log('No acknowledged write was lost, and no charge or payout was duplicated.');
} finally {
  await dropTemplate();
}
