/** Routes about subscription. */
import type { subscriptionApi } from '@tamis/shared/api/subscription';
import type { Handlers } from './handler';

export const subscriptionRoutes: Partial<Handlers<typeof subscriptionApi>> = {};
