/** The real push adapters, talking to local servers that keep what they deliver. */
import cors from 'cors';
import { Router } from 'express';
import { createApns } from '../../../server/adapters/apns';
import { createFcm } from '../../../server/adapters/fcm';
import type { PushPorts } from '../../../server/ports/push';
import type { StandIn, StandInOptions } from '../standIn';
import { startApns, type ApnsStandIn } from './apns';
import { createDevices, readPushes, type Devices } from './devices';
import { startFcm, type FcmStandIn } from './fcm';

interface PushStandIns extends StandIn<PushPorts> {
  devices: Devices;
  apns: ApnsStandIn;
  fcm: FcmStandIn;
}

export async function startPushStandIns({ db, config }: StandInOptions): Promise<PushStandIns> {
  const devices = createDevices(db);
  const [apns, fcm] = await Promise.all([startApns(devices), startFcm(devices)]);
  const fromTheApp = cors({ origin: config.corsOrigins });

  return {
    devices,
    apns,
    fcm,
    ports: { push: { ios: createApns(apns.options), android: createFcm(fcm.options) } },
    routes: Router().get('/pushes', fromTheApp, async ({ query: { token } }, response) => {
      response.json(await readPushes(db, typeof token === 'string' ? token : undefined));
    }),
    async stop() {
      await Promise.all([apns.stop(), fcm.stop()]);
    },
  };
}
