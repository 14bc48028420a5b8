/** The part of blocks and reports in exporting and deleting an account. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { safetyExport } from '@tamis/shared/api/safety';
import type { Db } from '../../database/connection';
import { deleteBlocksAround, listBlocks } from '../../database/queries/blocks';
import { eraseClosedReportNotes, listReportsBy } from '../../database/queries/reports';

/** Only what the player did: what others did about them would say who blocked or reported. */
export async function exportSafety(db: Db, userId: string): Promise<Held<typeof safetyExport>> {
  return { blocks: await listBlocks(db, userId), reports: await listReportsBy(db, userId) };
}

/** An open report keeps its note until it is closed: someone who reports and leaves is still heard. */
export async function eraseSafety(tx: Db, userId: string): Promise<void> {
  await deleteBlocksAround(tx, userId);
  await eraseClosedReportNotes(tx, userId);
}
