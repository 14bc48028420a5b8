/** Saves, serves and removes profile photos. */
import { buffer } from 'node:stream/consumers';
import type { HeldMe } from '@tamis/shared/api/profile';
import { SECOND } from '@tamis/shared/constants/durations';
import pLimit from 'p-limit';
import type { Db } from '../../database/connection';
import { deletePhoto, findPhoto, writePhoto } from '../../database/queries/photos';
import { lockUsers } from '../../database/queries/users';
import { resolveServerPath } from '../../paths';
import { isCheapToDecode } from '../../rules/imageCost';
import { Refusal } from '../../rules/refusal';
import { spawnScript } from '../childProcess';
import type { Context } from '../context';
import { readImageHeader, renderAvatar } from './avatar';
import { announceEdit, editProfile } from './me';

const AVATAR_SCRIPT = resolveServerPath('services/profile/printAvatar.ts');
const AVATAR_SCRIPT_TIMEOUT = 30 * SECOND;
const MAX_QUEUE_LENGTH = 30;

/** Isolates an expensive decode: a progressive JPEG of 64 megapixels needs 400 MB. */
async function renderAvatarInChildProcess(path: string): Promise<Buffer | undefined> {
  const { output, succeeded } = spawnScript(AVATAR_SCRIPT, [path], AVATAR_SCRIPT_TIMEOUT);
  const [jpeg, hasSucceeded] = await Promise.all([buffer(output), succeeded]);
  if (!hasSucceeded) throw new Refusal('photo_not_processed');
  return jpeg.length > 0 ? jpeg : undefined;
}

// Separate queues, so that expensive images never delay ordinary ones.
const inProcessRenderer = { limit: pLimit(2), render: renderAvatar };
const childProcessRenderer = { limit: pLimit(1), render: renderAvatarInChildProcess };

export async function replacePhoto(ctx: Context, userId: string, path: string): Promise<HeldMe> {
  const header = await readImageHeader(path);
  const { limit, render } = isCheapToDecode(header) ? inProcessRenderer : childProcessRenderer;
  if (limit.pendingCount >= MAX_QUEUE_LENGTH) throw new Refusal('photos_busy');
  const jpeg = await limit(render, path);
  if (!jpeg) throw new Refusal('photo_unreadable');
  return editProfile(ctx, userId, (tx) => writePhoto(tx, userId, jpeg));
}

export function removeOwnPhoto(ctx: Context, userId: string): Promise<HeldMe> {
  return editProfile(ctx, userId, (tx) => deletePhoto(tx, userId));
}

/** An operator's removal. False if there was no photo. */
export async function removePhoto(tx: Db, userId: string): Promise<boolean> {
  await lockUsers(tx, [userId]);
  const removed = await deletePhoto(tx, userId);
  if (removed) await announceEdit(tx, userId);
  return removed;
}

export async function servePhoto(
  ctx: Context,
  photoId: string,
): Promise<{ content: Buffer; headers: Record<string, string> }> {
  const photo = await findPhoto(ctx.db, photoId);
  if (!photo) throw new Refusal('not_found');
  // Private, so that no shared cache goes on serving a photo that was removed.
  return {
    content: photo.jpeg,
    headers: { 'Cache-Control': 'private, max-age=31536000, immutable' },
  };
}
