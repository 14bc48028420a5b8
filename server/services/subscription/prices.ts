/** The prices that a subscriber asks as Slicer. */
import type { Sport } from '@tamis/shared/constants/sports';
import {
  deletePrices,
  readPriceRights,
  savePrice,
  type CustomPrice,
} from '../../database/queries/subscribers';
import { lockUsers } from '../../database/queries/users';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { readSubscription, type Subscription } from './status';

export async function setPrice(
  ctx: Context,
  userId: string,
  price: CustomPrice,
): Promise<Subscription> {
  await ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    const { subscribed, plays } = await readPriceRights(tx, userId, price.sport, ctx.clock.now());
    if (!subscribed) throw new Refusal('subscription_required');
    if (!plays) throw new Refusal('price_without_level');
    await savePrice(tx, userId, price);
  });
  return readSubscription(ctx, userId);
}

export async function clearPrice(
  ctx: Context,
  userId: string,
  sport: Sport,
): Promise<Subscription> {
  await deletePrices(ctx.db, userId, [sport]);
  return readSubscription(ctx, userId);
}
