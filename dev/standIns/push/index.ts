/** Stand-ins for push. */
import { Router } from 'express';
import type { PushPorts } from '../../../server/ports/push';
import type { StandIn, Surroundings } from '../standIn';

export async function startPushStandIns(_around: Surroundings): Promise<StandIn<PushPorts>> {
  return { ports: {}, routes: Router(), stop: async () => undefined };
}
