/** The part of blocks and reports in exporting and deleting an account. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { safetyExport } from '@tamis/shared/api/safety';
import type { Db } from '../../database/connection';
import { deleteBlocksAround, listBlocks } from '../../database/queries/blocks';
import { eraseClosedReportNotes, listReportsBy } from '../../database/queries/reports';

/** Excludes the blocks and reports about `userId`, which would identify their authors. */
export async function exportSafety(db: Db, userId: string): Promise<Held<typeof safetyExport>> {
  return { blocks: await listBlocks(db, userId), reports: await listReportsBy(db, userId) };
}

/** An open report keeps its note until it is closed, so the operator can still act on it. */
export async function eraseSafety(tx: Db, userId: string): Promise<void> {
  await deleteBlocksAround(tx, userId);
  await eraseClosedReportNotes(tx, userId);
}
