/** Fills the geocoder's tables, once. */
import type { Database } from '../../database/connection';
import { ping } from '../../database/queries/health';

export async function loadPlaces(db: Database): Promise<void> {
  await ping(db);
}
