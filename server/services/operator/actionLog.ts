/** The log of operators' actions. An entry commits with the change that it records. */
import type { Page } from '@tamis/shared/api/fields';
import { z } from 'zod';
import type { Db } from '../../database/connection';
import {
  findActions,
  insertAction,
  type LoggedAction,
  type NewAction,
} from '../../database/queries/operators';
import { PAGE_SIZE, readCursor, toPage } from '../../rules/paging';
import type { Operator } from '../callers';
import type { Context } from '../context';

/** An operator's order about the match, report or player that `id` names. */
export interface Order {
  operator: Operator;
  id: string;
  note: string;
}

export function logAction(
  ctx: Context,
  tx: Db,
  { operator, note }: Order,
  entry: Omit<NewAction, 'note'>,
): Promise<void> {
  return insertAction(tx, operator.id, { ...entry, note }, ctx.clock.now());
}

export async function listActions(
  ctx: Context,
  { cursor, ...about }: { cursor?: string; matchId?: string; playerId?: string },
): Promise<Page<LoggedAction>> {
  const before = readCursor(cursor, z.tuple([z.int()]))?.[0];
  return toPage(await findActions(ctx.db, { ...about, before }, PAGE_SIZE + 1), ({ id }) => [id]);
}
