/** Routes for exporting and deleting an account. */
import type { accountApi } from '@tamis/shared/api/account';
import { deleteAccount, readDeletionOutlook } from '../services/account/deletion';
import { exportData } from '../services/account/export';
import { toPartner } from '../services/playerDisplay';
import type { Handlers } from './handler';

export const accountRoutes: Handlers<typeof accountApi> = {
  'GET /me/export': ({ ctx, caller }) => exportData(ctx, caller.id),
  'GET /me/deletion': ({ ctx, caller }) => readDeletionOutlook(ctx, caller.id),
  'DELETE /me': async ({ ctx, caller, locale }) => {
    await deleteAccount(ctx, caller.id);
    return toPartner(ctx, { id: caller.id, displayName: null, photoId: null }, locale);
  },
};
