/** Routes for exporting and deleting an account. */
import type { accountApi } from '@tamis/shared/api/account';
import { deleteAccount, readDeletionOutlook } from '../services/account/deletion';
import { exportData } from '../services/account/export';
import type { Handlers } from './handler';

export const accountRoutes: Handlers<typeof accountApi> = {
  'GET /me/export': ({ ctx, caller }) => exportData(ctx, caller.id),
  'GET /me/deletion': ({ ctx, caller }) => readDeletionOutlook(ctx, caller.id),
  'DELETE /me': ({ ctx, caller }) => deleteAccount(ctx, caller.id),
};
