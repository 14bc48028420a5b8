/** Routes about account. */
import type { accountApi } from '@tamis/shared/api/account';
import type { Handlers } from './handler';

export const accountRoutes: Partial<Handlers<typeof accountApi>> = {};
