/** Fills the geocoder's tables, once. Any number of processes may ask at the same time. */
import type { Readable } from 'node:stream';
import { MINUTE } from '@tamis/shared/constants/durations';
import type { Database } from '../../database/connection';
import {
  analyzeGazetteer,
  claimEmptyGazetteer,
  insertRows,
  type GazetteerRows,
} from '../../database/queries/gazetteer';
import { resolveServerPath } from '../../paths';
import { spawnScript } from '../childProcess';

const PRINTER = resolveServerPath('services/places/gazetteer/print.ts');

/** Unlike readline, this reads no further ahead than its consumer. */
async function* linesOf(output: Readable): AsyncGenerator<string> {
  let unfinished = '';
  for await (const chunk of output.setEncoding('utf8')) {
    const lines = (unfinished + String(chunk)).split('\n');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

export function loadPlaces(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    if (!(await claimEmptyGazetteer(tx))) return;
    const { output, succeeded } = spawnScript(PRINTER, [], 10 * MINUTE);
    for await (const line of linesOf(output)) {
      const [table, rows] = line.split('\t') as [keyof GazetteerRows, string];
      await insertRows(tx, table, rows);
    }
    if (!(await succeeded)) throw new Error('The place data could not be read.');
    await analyzeGazetteer(tx);
  });
}
