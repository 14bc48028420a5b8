/** Stand-ins for stores. */
import { Router } from 'express';
import type { StorePorts } from '../../../server/ports/stores';
import type { StandIn, Surroundings } from '../standIn';

export async function startStoreStandIns(_around: Surroundings): Promise<StandIn<StorePorts>> {
  return { ports: {}, routes: Router(), stop: async () => undefined };
}
