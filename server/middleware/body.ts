/** Reads a request's body in the encoding that its route declares, within its size limit. */
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import type { Endpoint } from '@tamis/shared/api/endpoint';
import { MAX_PHOTO_BYTES } from '@tamis/shared/constants/limits';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { Refusal } from '../rules/refusal';

const limit = '64kb';
const READERS = {
  json: promisify(express.json({ limit, type: () => true })),
  form: promisify(express.urlencoded({ limit })),
  raw: promisify(express.raw({ limit, type: () => true })),
  // On disk, so that uploads side by side do not add up in memory.
  photo: promisify(
    multer({ dest: tmpdir(), limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single(
      'photo',
    ),
  ),
};

/** The path of the uploaded file, which lasts until the request ends, however it ends. */
function uploadedPath({ file }: Request, response: Response): string {
  if (!file) throw new Refusal('photo_missing');
  finished(response, () => void rm(file.path, { force: true }));
  return file.path;
}

export async function readBody(
  request: Request,
  response: Response,
  endpoint: Endpoint,
): Promise<unknown> {
  const encoding = endpoint.encoding ?? (endpoint.body && 'json');
  if (!encoding) return undefined;
  try {
    await READERS[encoding](request, response);
  } catch (error) {
    const { code, status } = error as { code?: string; status?: number };
    if (code === 'LIMIT_FILE_SIZE') throw new Refusal('photo_too_large');
    if (code === 'LIMIT_UNEXPECTED_FILE') throw new Refusal('photo_missing');
    throw new Refusal(status === 413 ? 'request_too_large' : 'unreadable_request');
  }
  if (encoding === 'photo') return uploadedPath(request, response);
  return encoding === 'raw' ? (request.body ?? Buffer.alloc(0)) : request.body;
}
