/** Saves, serves and removes profile photos. */
import type { Db } from '../../database/connection';
import { lockUsers } from '../../database/queries/pairs';
import { deletePhoto } from '../../database/queries/photos';
import { announceEdit } from './me';

/** An operator's removal. False if there was no photo. */
export async function removePhoto(tx: Db, userId: string): Promise<boolean> {
  await lockUsers(tx, [userId]);
  const removed = await deletePhoto(tx, userId);
  if (removed) await announceEdit(tx, userId);
  return removed;
}
