/** Saves, serves and removes profile photos. */
import { text } from 'node:stream/consumers';
import type { HeldMe } from '@tamis/shared/api/profile';
import { SECOND } from '@tamis/shared/constants/durations';
import pLimit from 'p-limit';
import type { Db } from '../../database/connection';
import { lockUsers } from '../../database/queries/pairs';
import { deletePhoto, findPhoto, writePhoto } from '../../database/queries/photos';
import { Refusal } from '../../rules/refusal';
import { runApart } from '../apart';
import type { Context } from '../context';
import { announceEdit, editProfile } from './me';
import type { SquarePhoto } from './squarePhoto';

const DECODER = new URL('squarePhoto.ts', import.meta.url);
const MAX_WAITING = 30;
const inTurn = pLimit(2);

/** Decoded apart from the server: a progressive JPEG of 64 megapixels unpacks to 400 MB. */
async function toAvatar(path: string): Promise<Buffer> {
  const { output, succeeded } = runApart(DECODER, [path], 30 * SECOND);
  const [printed, finished] = await Promise.all([text(output), succeeded]);
  if (!finished) throw new Refusal('photo_not_processed');
  const outcome = JSON.parse(printed) as SquarePhoto;
  if ('code' in outcome) throw new Refusal(outcome.code, outcome.values);
  return Buffer.from(outcome.jpegBase64, 'base64');
}

export async function replacePhoto(ctx: Context, userId: string, path: string): Promise<HeldMe> {
  if (inTurn.pendingCount >= MAX_WAITING) throw new Refusal('photos_busy');
  const jpeg = await inTurn(toAvatar, path);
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
