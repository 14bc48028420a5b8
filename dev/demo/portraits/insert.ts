/** Stores illustrated portraits as the profile photos of demo players. */
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { MINUTE } from '@tamis/shared/constants/durations';
import type { Db } from '../../../server/database/connection';
import { writePhoto } from '../../../server/database/queries/photos';
import { spawnScript } from '../../../server/services/childProcess';
import type { PortraitOptions } from './draw';

const PRINT_SCRIPT = join(import.meta.dirname, 'print.ts');
const PRINT_TIMEOUT = 2 * MINUTE;

export interface PlayerPortrait {
  id: string;
  portrait: PortraitOptions;
}

/** Renders in a child process, because the server process blocks sharp's SVG loader. */
export async function insertPortraits(db: Db, players: readonly PlayerPortrait[]): Promise<void> {
  const input = JSON.stringify(players.map(({ id, portrait }) => [id, portrait]));
  const { output, succeeded } = spawnScript(PRINT_SCRIPT, [input], PRINT_TIMEOUT);
  const stdout = await text(output);
  if (!(await succeeded)) throw new Error(`${PRINT_SCRIPT} failed or timed out.`);

  for (const [id, base64] of JSON.parse(stdout) as [string, string][])
    await writePhoto(db, id, Buffer.from(base64, 'base64'));
}
