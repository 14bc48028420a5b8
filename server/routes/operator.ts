/** Routes about operator. */
import type { operatorApi } from '@tamis/shared/api/operator';
import type { Handlers } from './handler';

export const operatorRoutes: Partial<Handlers<typeof operatorApi>> = {};
