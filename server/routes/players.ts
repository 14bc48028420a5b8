/** Routes about players. */
import type { playersApi } from '@tamis/shared/api/players';
import type { Handlers } from './handler';

export const playersRoutes: Partial<Handlers<typeof playersApi>> = {};
