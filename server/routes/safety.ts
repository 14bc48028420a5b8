/** Routes about safety. */
import type { safetyApi } from '@tamis/shared/api/safety';
import type { Handlers } from './handler';

export const safetyRoutes: Partial<Handlers<typeof safetyApi>> = {};
