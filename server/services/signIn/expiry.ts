/** Clears expired codes and tokens. They are refused as they expire, so this only saves room. */
import { HOUR } from '@tamis/shared/constants/durations';
import { deleteExpired, findFirstExpiry } from '../../database/queries/signInExpiry';
import type { Context } from '../context';

/** On the hour, so that one run clears many. */
export async function nextClearing(ctx: Context): Promise<Date | null> {
  const first = await findFirstExpiry(ctx.db);
  return first && new Date(Math.ceil(first.getTime() / HOUR) * HOUR);
}

export function clearExpired(ctx: Context): Promise<void> {
  return deleteExpired(ctx.db, ctx.clock.now());
}
