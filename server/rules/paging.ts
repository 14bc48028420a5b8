/** Keyset paging behind an opaque cursor. */
import { id, instant, type Page } from '@tamis/shared/api/fields';
import { z } from 'zod';
import { Refusal } from './refusal';

export const PAGE_SIZE = 20;

/** The cursor of a list that is ordered by a timestamp, then by id. */
export const timeAndIdKey = z.tuple([instant, id]);

export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Makes a page of `rows`, which hold one more than `PAGE_SIZE` when another page follows. */
export function toPage<Row>(rows: Row[], keyOf: (last: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? writeCursor(keyOf(last)) : null,
  };
}

export function readCursor<Key extends z.ZodType>(
  cursor: string | undefined,
  key: Key,
): z.output<Key> | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_cursor');
  }
}
