/** Buying at the local stores. */
import { randomUUID } from 'node:crypto';

export const testReceipt = (platform = 'ios', plan = 'month') => ({
  platform,
  receipt: `test:${plan}:${randomUUID()}`,
});

export const subscribe = (player, bought = testReceipt()) =>
  player.post('/subscription/verify', bought);

/** Sets what becomes of a sale. Apple notifies the server; Google waits to be asked. */
export const steerSale = (world, bought, course) =>
  world.nobody.post('/dev/stores/sale', { ...bought, course });
