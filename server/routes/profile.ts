/** One's own profile. */
import type { profileApi } from '@tamis/shared/api/profile';
import { changeProfile, replaceSlots } from '../services/profile/edits';
import { listLadders, replaceLevels } from '../services/profile/levels';
import { readMe } from '../services/profile/me';
import { removeOwnPhoto, replacePhoto, servePhoto } from '../services/profile/photos';
import type { Handlers } from './handler';

export const profileRoutes: Handlers<typeof profileApi> = {
  'GET /me': ({ ctx, caller }) => readMe(ctx, caller.id),
  'PATCH /me': ({ ctx, caller, body }) => changeProfile(ctx, caller.id, body),
  'PUT /me/levels': ({ ctx, caller, body }) => replaceLevels(ctx, caller.id, body.levels),
  'PUT /me/slots': ({ ctx, caller, body }) => replaceSlots(ctx, caller.id, body.slots),
  'POST /me/photo': ({ ctx, caller, body }) => replacePhoto(ctx, caller.id, body),
  'DELETE /me/photo': ({ ctx, caller }) => removeOwnPhoto(ctx, caller.id),
  'GET /photos/:id': ({ ctx, params }) => servePhoto(ctx, params.id),
  'GET /ladders': listLadders,
};
