/** Routes about profile. */
import type { profileApi } from '@tamis/shared/api/profile';
import type { Handlers } from './handler';

export const profileRoutes: Partial<Handlers<typeof profileApi>> = {};
