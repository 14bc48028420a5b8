/** The real push adapters, talking to local servers that keep what they deliver. */
import cors from 'cors';
import { Router } from 'express';
import { createApns } from '../../../server/adapters/apns';
import { createFcm } from '../../../server/adapters/fcm';
import type { PushPorts } from '../../../server/ports/push';
import type { StandIn, Surroundings } from '../standIn';
import { startApns, type ApnsStandIn } from './apns';
import { startFcm, type FcmStandIn } from './fcm';
import { createPhones, readPushes, type Phones } from './phones';

interface PushStandIns extends StandIn<PushPorts> {
  phones: Phones;
  apns: ApnsStandIn;
  fcm: FcmStandIn;
}

export async function startPushStandIns({ db, config }: Surroundings): Promise<PushStandIns> {
  const phones = createPhones(db);
  const [apns, fcm] = await Promise.all([startApns(phones), startFcm(phones)]);
  const fromTheApp = cors({ origin: config.corsOrigins });

  return {
    phones,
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
