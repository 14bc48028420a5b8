/** Readiness, for a load balancer. */
import { ping } from '../database/queries/health';
import type { Context } from './context';

export async function checkHealth(ctx: Context): Promise<{ status: 'ok' }> {
  await ping(ctx.db);
  return { status: 'ok' };
}
