/** The real payment adapter, wired to the stand-in switch. */
import { Router } from 'express';
import { createHyperswitch } from '../../../server/adapters/hyperswitch';
import type { MoneyPorts } from '../../../server/ports/money';
import type { StandIn, StandInOptions } from '../standIn';
import { pageRoutes } from './pages';
import { listRecords } from './records';
import { serveSwitch, type RunningSwitch } from './serve';
import { catchUp, SWITCH_KEYS, type Switch } from './switch';

export interface MoneyStandIns extends StandIn<MoneyPorts> {
  switch: RunningSwitch;
}

async function rowsOf({ db }: Switch, kind: 'payment' | 'payout' | 'refund'): Promise<object[]> {
  return (await listRecords(db, kind)).map(({ status, details }) => ({
    matchId: details.metadata?.match_id,
    amountCents: details.amount,
    status,
  }));
}

export async function startMoneyStandIns({
  db,
  clock,
  config,
}: StandInOptions): Promise<MoneyStandIns> {
  const running = await serveSwitch({
    db,
    clock,
    webhookUrl: `${config.publicUrl}/payments/webhook`,
    // The switch's port changes at each start. On the server's, a page left open still works.
    pagesUrl: `${config.publicUrl}/dev/switch`,
  });

  const routes = Router()
    .use('/switch', pageRoutes(running))
    .get('/payments', async (_request, response) => {
      await catchUp(running);
      response.json({
        payments: await rowsOf(running, 'payment'),
        payouts: await rowsOf(running, 'payout'),
        refunds: await rowsOf(running, 'refund'),
      });
    });

  return {
    switch: running,
    ports: { payments: createHyperswitch({ url: running.url, ...SWITCH_KEYS }) },
    routes,
    stop: () => running.stop(),
  };
}
