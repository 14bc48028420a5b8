/** Routes about push. */
import type { pushApi } from '@tamis/shared/api/push';
import type { Handlers } from './handler';

export const pushRoutes: Partial<Handlers<typeof pushApi>> = {};
