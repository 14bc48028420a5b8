/** One's own profile. */
import type { profileApi } from '@tamis/shared/api/profile';
import { replaceLevels } from '../services/profile/levels';
import { readMe } from '../services/profile/me';
import type { Handlers } from './handler';

export const profileRoutes: Partial<Handlers<typeof profileApi>> = {
  'GET /me': ({ ctx, caller }) => readMe(ctx, caller.id),
  'PUT /me/levels': ({ ctx, caller, body }) => replaceLevels(ctx, caller.id, body.levels),
};
