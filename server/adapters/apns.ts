/** Pushes to iOS, through Apple's push service, on one HTTP/2 connection. */
import { createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import { connect, type ClientHttp2Session, type IncomingHttpStatusHeader } from 'node:http2';
import { text } from 'node:stream/consumers';
import { MINUTE, SECOND } from '@tamis/shared/constants/durations';
import { SignJWT } from 'jose';
import type { Push, PushGateway } from '../ports/push';

export const APNS_URLS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

const TIME_OUT = 10 * SECOND;
/** Apple wants a new provider token after 20 minutes at the soonest, and 60 at the latest. */
const TOKEN_LIFETIME = 40 * MINUTE;

export interface ApnsOptions {
  url: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The text of the .p8 file. */
  privateKey: string;
}

/** expo-notifications hands the app what it finds under `body`. */
function toPayload({ title, body, group, target }: Push): object {
  const thread = 'matchId' in target ? target.matchId : group;
  return { aps: { alert: { title, body }, sound: 'default', 'thread-id': thread }, body: target };
}

export function createApns(options: ApnsOptions): PushGateway {
  const key = createPrivateKey(options.privateKey);
  let signed: { token: Promise<string>; renewAt: number } | undefined;
  let session: ClientHttp2Session | undefined;

  function providerToken(): Promise<string> {
    if (!signed || performance.now() >= signed.renewAt) {
      const token = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
        .setIssuer(options.teamId)
        .setIssuedAt()
        .sign(key);
      signed = { token, renewAt: performance.now() + TOKEN_LIFETIME };
    }
    return signed.token;
  }

  function liveSession(): ClientHttp2Session {
    if (!session || session.closed || session.destroyed) {
      // A connection's error also fails each of its requests, which is where it is handled.
      session = connect(options.url).on('error', () => undefined);
      session.unref();
    }
    return session;
  }

  async function post(push: Push): Promise<{ status?: number; answer: string }> {
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${encodeURIComponent(push.token)}`,
      authorization: `bearer ${await providerToken()}`,
      'apns-topic': options.bundleId,
      'apns-push-type': 'alert',
    };
    const connection = liveSession();
    const signal = AbortSignal.timeout(TIME_OUT);
    try {
      const stream = connection.request(headers, { signal }).on('error', () => undefined);
      stream.end(JSON.stringify(toPayload(push)));
      const [head] = (await once(stream, 'response', { signal })) as [IncomingHttpStatusHeader];
      return { status: head[':status'], answer: await text(stream) };
    } catch (error) {
      // A connection that a firewall dropped in silence would fail every later push too.
      connection.destroy();
      throw error;
    }
  }

  return {
    async send(push) {
      const { status, answer } = await post(push);
      if (status === 200) return { status: 'sent' };
      if (status === 410) return { status: 'dead_token' };
      // BadDeviceToken is among these: it may only mean that `url` names the wrong environment.
      if (status === 400 || status === 413) return { status: 'refused', reason: answer };
      if (answer.includes('ExpiredProviderToken')) signed = undefined;
      throw new Error(`APNs answered ${status} ${answer}`);
    },
  };
}
