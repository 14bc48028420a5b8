/** Firebase Cloud Messaging's v1 API. Unlike Google's, it takes any string as a token. */
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express, { type Request } from 'express';
import { z } from 'zod';
import { FCM_SCOPE, type FcmOptions } from '../../../server/adapters/fcm';
import { listen } from '../../network';
import { startGoogleAuth, type GoogleAuthStandIn } from '../googleAuth';
import type { Devices, Fault } from './devices';

type Rejection = [code: number, status: string, errorCode?: string];

const PROJECT_ID = 'tamis-development';

const REJECTIONS: Record<Fault, Rejection> = {
  uninstalled: [404, 'NOT_FOUND', 'UNREGISTERED'],
  bad_token: [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'],
  expired_credentials: [401, 'UNAUTHENTICATED'],
  throttled: [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
  outage: [503, 'UNAVAILABLE', 'UNAVAILABLE'],
};

const sendRequest = z.object({
  message: z.object({
    token: z.string(),
    data: z
      .object({ title: z.string(), message: z.string(), channelId: z.string(), body: z.string() })
      .catchall(z.string())
      .refine((data) => Buffer.byteLength(JSON.stringify(data)) <= 4096),
  }),
});

export interface FcmStandIn {
  options: FcmOptions;
  google: GoogleAuthStandIn;
  stop(): Promise<void>;
}

export async function startFcm(devices: Devices): Promise<FcmStandIn> {
  const google = await startGoogleAuth();

  async function receive(request: Request): Promise<Rejection | undefined> {
    if (!google.grants(request.get('authorization'), FCM_SCOPE)) return [401, 'UNAUTHENTICATED'];
    if (request.path !== `/v1/projects/${PROJECT_ID}/messages:send`) return [404, 'NOT_FOUND'];
    const message = sendRequest.safeParse(request.body).data?.message;
    if (!message) return [400, 'INVALID_ARGUMENT'];

    const { title, message: body, body: json } = message.data;
    const data: unknown = JSON.parse(json);
    const fault = await devices.deliver({ token: message.token, title, body, data });
    return fault && REJECTIONS[fault];
  }

  const server = createServer(
    express().post('/*path', express.json(), async (request, response) => {
      const rejection = await receive(request);
      if (!rejection)
        return response.json({ name: `projects/${PROJECT_ID}/messages/${randomUUID()}` });

      const [code, status, errorCode] = rejection;
      const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
      if (code === 429) response.set('Retry-After', '60');
      return response
        .status(code)
        .json({ error: { code, status, details: errorCode && [{ '@type': type, errorCode }] } });
    }),
  );
  const url = `http://127.0.0.1:${await listen(server)}`;

  return {
    options: { url, projectId: PROJECT_ID, account: google.account },
    google,
    async stop() {
      await Promise.all([google.stop(), server[Symbol.asyncDispose]()]);
    },
  };
}
