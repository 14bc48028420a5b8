/** All the server's stand-ins, started together. */
import { Router } from 'express';
import type { Ports } from '../../server/ports';
import { startMoneyStandIns } from './money';
import { startPushStandIns } from './push';
import { startSignInStandIns } from './signIn';
import type { StandIn, StandInOptions } from './standIn';
import { startStoreStandIns } from './stores';

export interface StandIns extends StandIn<Ports> {
  signIn: Awaited<ReturnType<typeof startSignInStandIns>>;
  money: Awaited<ReturnType<typeof startMoneyStandIns>>;
  push: Awaited<ReturnType<typeof startPushStandIns>>;
  stores: Awaited<ReturnType<typeof startStoreStandIns>>;
}

export async function startStandIns(options: StandInOptions): Promise<StandIns> {
  const all = await Promise.all([
    startSignInStandIns(options),
    startMoneyStandIns(options),
    startPushStandIns(options),
    startStoreStandIns(options),
  ]);
  const [signIn, money, push, stores] = all;
  return {
    signIn,
    money,
    push,
    stores,
    ports: { ...signIn.ports, ...money.ports, ...push.ports, ...stores.ports },
    routes: Router().use(all.map((standIn) => standIn.routes)),
    async stop() {
      await Promise.all(all.map((standIn) => standIn.stop()));
    },
  };
}
