/** What matchmaking keeps about a player, for their export and their deletion. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { matchmakingExport } from '@tamis/shared/api/players';
import type { Db } from '../database/connection';
import { listJoinAlerts } from '../database/queries/joinAlerts';
import { listDismissals } from '../database/queries/suggestions';

export { deleteMatchmaking as eraseMatchmaking } from '../database/queries/suggestions';

export async function exportMatchmaking(
  db: Db,
  userId: string,
): Promise<Held<typeof matchmakingExport>> {
  return {
    joinAlerts: await listJoinAlerts(db, userId),
    dismissedProposals: await listDismissals(db, userId),
  };
}
