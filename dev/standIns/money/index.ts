/** Stand-ins for money. */
import { Router } from 'express';
import type { MoneyPorts } from '../../../server/ports/money';
import type { StandIn, Surroundings } from '../standIn';

export async function startMoneyStandIns(_around: Surroundings): Promise<StandIn<MoneyPorts>> {
  return { ports: {}, routes: Router(), stop: async () => undefined };
}
