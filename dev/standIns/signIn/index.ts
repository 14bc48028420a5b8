/** Stand-ins for signIn. */
import { Router } from 'express';
import type { SignInPorts } from '../../../server/ports/signIn';
import type { StandIn, Surroundings } from '../standIn';

export async function startSignInStandIns(_around: Surroundings): Promise<StandIn<SignInPorts>> {
  return { ports: {}, routes: Router(), stop: async () => undefined };
}
