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

const MAX_BODY_BYTES = 64 * 1024;
/** Leaves room for the multipart boundaries and headers around the file. */
const MAX_PHOTO_BODY_BYTES = MAX_PHOTO_BYTES + MAX_BODY_BYTES;

const READERS = {
  json: promisify(express.json({ limit: MAX_BODY_BYTES, type: () => true })),
  form: promisify(express.urlencoded({ limit: MAX_BODY_BYTES })),
  raw: promisify(express.raw({ limit: MAX_BODY_BYTES, type: () => true })),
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

/** The readers report an oversized body only after its last byte. This check needs no byte. */
function assertContentLength(request: Request, encoding: keyof typeof READERS): void {
  const contentLength = Number(request.get('Content-Length') ?? 0);
  const isPhoto = encoding === 'photo';
  if (contentLength > (isPhoto ? MAX_PHOTO_BODY_BYTES : MAX_BODY_BYTES))
    throw new Refusal(isPhoto ? 'photo_too_large' : 'request_too_large');
}

export async function readBody(
  request: Request,
  response: Response,
  endpoint: Endpoint,
): Promise<unknown> {
  const encoding = endpoint.encoding ?? (endpoint.body && 'json');
  if (!encoding) return undefined;
  // Without keep-alive, an early response would reset the connection of a client that still writes.
  if (response.shouldKeepAlive) assertContentLength(request, encoding);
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
