/** Reads a result of any size in bounded batches, holding no connection between two batches. */

/** Yields non-empty arrays. */
export type Batches<Item> = AsyncIterable<Item[]>;

/** Requests at most `limit` rows that sort after the row `after`, or the first rows without it. */
export interface BatchRequest<Row> {
  after?: Row;
  limit: number;
}

export const BATCH_SIZE = 500;

/** Each batch is read only when the consumer asks for it. */
export async function* readInBatches<Row, Item>(
  readBatch: (request: BatchRequest<Row>) => Promise<Row[]>,
  toItem: (row: Row) => Item,
): Batches<Item> {
  let rows: Row[] = [];
  do {
    rows = await readBatch({ after: rows.at(-1), limit: BATCH_SIZE });
    if (rows.length > 0) yield rows.map(toItem);
  } while (rows.length === BATCH_SIZE);
}
