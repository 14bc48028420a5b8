/** Apple's push service, over HTTP/2 without TLS. Unlike Apple's, it takes any string as a token. */
import { generateKeyPairSync } from 'node:crypto';
import { createServer, type Http2ServerRequest, type ServerHttp2Session } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { ApnsOptions } from '../../../server/adapters/apns';
import { listen } from '../../network';
import type { Devices, Fault } from './devices';

type Rejection = [status: number, reason: string];

const APP = { bundleId: 'app.tamis', teamId: 'TAMISTEAM0', keyId: 'TAMISKEY00' };
const MAX_PAYLOAD_BYTES = 4096;

const REJECTIONS: Record<Fault, Rejection> = {
  uninstalled: [410, 'Unregistered'],
  bad_token: [400, 'BadDeviceToken'],
  expired_credentials: [403, 'ExpiredProviderToken'],
  throttled: [429, 'TooManyRequests'],
  outage: [503, 'ServiceUnavailable'],
};

const payload = z.object({
  aps: z.object({ alert: z.object({ title: z.string(), body: z.string() }) }),
  body: z.looseObject({}),
});

export interface ApnsStandIn {
  options: ApnsOptions;
  /** Ends every connection, as Apple does now and then. */
  hangUp(): void;
  stop(): Promise<void>;
}

export async function startApns(devices: Devices): Promise<ApnsStandIn> {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sessions = new Set<ServerHttp2Session>();

  function isOurs(authorization = ''): Promise<boolean> {
    const rules = { issuer: APP.teamId, maxTokenAge: '1 hour' };
    return jwtVerify(authorization.replace(/^bearer /, ''), publicKey, rules).then(
      ({ protectedHeader }) => protectedHeader.kid === APP.keyId,
      () => false,
    );
  }

  async function receive(request: Http2ServerRequest): Promise<Rejection | undefined> {
    const bytes = await buffer(request);
    const token = /^\/3\/device\/([^/]+)$/.exec(request.url)?.[1];
    if (request.method !== 'POST') return [405, 'MethodNotAllowed'];
    if (!token) return [404, 'BadPath'];
    if (!(await isOurs(request.headers.authorization))) return [403, 'InvalidProviderToken'];
    if (request.headers['apns-topic'] !== APP.bundleId) return [400, 'TopicDisallowed'];
    if (bytes.length > MAX_PAYLOAD_BYTES) return [413, 'PayloadTooLarge'];

    const { aps, body: data } = payload.parse(JSON.parse(bytes.toString()));
    const fault = await devices.deliver({ token: decodeURIComponent(token), ...aps.alert, data });
    return fault && REJECTIONS[fault];
  }

  const server = createServer((request, response) => {
    void receive(request)
      .catch((): Rejection => [500, 'InternalServerError'])
      .then((rejection) => {
        if (!rejection) return response.end();
        const [status, reason] = rejection;
        return response.writeHead(status).end(JSON.stringify({ reason }));
      });
  }).on('session', (session) => sessions.add(session.on('close', () => sessions.delete(session))));
  const hangUp = (): void => sessions.forEach((session) => session.destroy());

  return {
    options: {
      ...APP,
      url: `http://127.0.0.1:${await listen(server)}`,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
    hangUp,
    async stop() {
      hangUp();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
