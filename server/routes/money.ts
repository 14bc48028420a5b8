/** Routes about money. */
import type { moneyApi } from '@tamis/shared/api/money';
import type { Handlers } from './handler';

export const moneyRoutes: Partial<Handlers<typeof moneyApi>> = {};
